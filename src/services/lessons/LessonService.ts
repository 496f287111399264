import { selectLesson } from '@/database/lessonRepository';
import type { Lesson } from '@/domain/lesson/lesson';

import type { ServiceContext } from '../ServiceContext';

export class LessonService {
  constructor(private readonly context: ServiceContext) {}

  /** Resolves to `null` for an unknown `id`. */
  getLesson(id: string): Promise<Lesson | null> {
    return selectLesson(this.context.database, id);
  }
}
