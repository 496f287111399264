import type { Control } from 'react-hook-form';

import type { LessonBooking, LessonInput } from '@/domain/lesson/lessonSchema';

export type LessonFormControl = Control<LessonInput, unknown, LessonBooking>;
