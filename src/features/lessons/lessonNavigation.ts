import { router } from 'expo-router';

import { getLessonStartRoute } from '@/domain/lesson/lesson';

export function openNewLesson(): void {
  router.navigate('/lesson/new');
}

export function openLessonEditor(lessonId: string): void {
  router.navigate(`/lesson/${lessonId}`);
}

export function openLessonStart(lessonId: string): void {
  router.navigate(getLessonStartRoute(lessonId));
}

export function openPastRideForm(lessonId: string): void {
  router.navigate({ pathname: '/ride/new', params: { lessonId } });
}

export function openRide(rideId: string): void {
  router.navigate(`/ride/${rideId}`);
}
