/** `rides` covers a ride's row and weather; `tracks` its points, segments and heart rate samples. */
export const DATA_TOPICS = ['settings', 'stable', 'lessons', 'rides', 'tracks'] as const;
export type DataTopic = (typeof DATA_TOPICS)[number];

type ChangeListener = (topics: readonly DataTopic[]) => void;

/** Services publish here after a commit, so that screens and other services reload what changed. */
export class ChangeNotifier {
  private readonly listeners = new Set<ChangeListener>();

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  publishChange(...topics: DataTopic[]): void {
    for (const listener of this.listeners) listener(topics);
  }
}
