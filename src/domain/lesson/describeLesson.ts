import { getItemName, type Stable, type StableSelection } from '../stable/stable';

/** "Jumping on Biscuit with Coach A", without the parts that were not chosen. */
export function describeLesson(selection: StableSelection, stable: Stable): string {
  const horseName = getItemName(stable.horses, selection.horseId);
  const instructorName = getItemName(stable.instructors, selection.instructorId);
  const parts = [getItemName(stable.disciplines, selection.disciplineId) ?? 'Riding lesson'];
  if (horseName !== null) parts.push(`on ${horseName}`);
  if (instructorName !== null) parts.push(`with ${instructorName}`);
  return parts.join(' ');
}
