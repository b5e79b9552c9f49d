import { remove, update, type BinderRecord, type FieldName, type Kind, type RecordData } from '../records';
import type { Binder } from '../store';
import { isSettled } from './versions';

export interface LiveTextState {
  text: string;
  /** `untouched` until the first change. */
  status: 'untouched' | 'saving' | 'saved' | 'failed';
  /** Why the last save failed. */
  problem?: string;
  /** What another device has put in the record since the typing here began. */
  arrived?: string;
}

/**
 * One text field of a record, saved at every change with one write at a time. From the first key until the field is
 * left, the text belongs to the person typing and no sync replaces it. Each write names the version that they started
 * from, so the store keeps whatever it overwrites unseen.
 */
export class LiveText<K extends Kind> {
  private state: LiveTextState;
  private seen: BinderRecord<K>;
  /** The version that `arrived` is from. */
  private latest: BinderRecord<K>;
  private isTyping = false;
  private writing: Promise<void> = Promise.resolve();
  private readonly listeners = new Set<() => void>();
  private readonly binder: Binder;
  private readonly field: FieldName<K>;

  constructor(binder: Binder, record: BinderRecord<K>, field: FieldName<K>) {
    this.binder = binder;
    this.field = field;
    this.seen = this.latest = record;
    this.state = { text: this.textOf(record), status: 'untouched' };
  }

  current = (): LiveTextState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves when the text is saved or has failed to be. */
  type = (text: string): Promise<void> => {
    const isWriting = this.state.status === 'saving';
    this.isTyping = true;
    this.set({ text, status: 'saving' });
    if (!isWriting) this.writing = this.write();
    return this.writing;
  };

  /** The field was left, so it follows the record again. */
  leave = async (): Promise<void> => {
    this.isTyping = false;
    await this.writing;
    await this.refresh();
  };

  /** Call with each version that the screen reads. */
  notice = (record: BinderRecord<K>): void => {
    if (this.textOf(record) !== (this.state.arrived ?? this.state.text)) void this.refresh();
    else if (!this.isTyping) this.seen = record;
  };

  /** Saves a text that was joined from the versions on show, and drops the conflicts that then hold nothing more. */
  settle = async (text: string, conflicts: readonly BinderRecord<'conflict'>[]): Promise<void> => {
    if (this.state.arrived !== undefined) this.seen = this.latest;
    await this.type(text);
    await this.leave();
    const record = await this.binder.get(this.seen.kind, this.seen.id);
    await this.binder.write(conflicts.filter((conflict) => record && isSettled(conflict, record)).map(remove));
  };

  /** Reads the record again, since a screen's copy can lag behind a write. */
  private async refresh(): Promise<void> {
    const before = this.state;
    if (before.status === 'saving' || before.status === 'failed') return;
    const record = await this.binder.get(this.seen.kind, this.seen.id);
    if (!record || this.state !== before) return;
    const text = this.textOf(record);
    this.latest = record;
    if (!this.isTyping) this.seen = record;
    this.set(this.isTyping ? { ...before, arrived: text } : { text, status: before.status });
  }

  private async write(): Promise<void> {
    let text: string;
    let problem: string | undefined;
    do {
      text = this.state.text;
      const fields = { [this.field]: text === '' ? undefined : text } as Partial<RecordData<K>>;
      problem = await this.binder.write([update(this.seen, fields)]).then(
        () => undefined,
        (error: Error) => error.message,
      );
    } while (text !== this.state.text);
    this.set({ text, problem, status: problem === undefined ? 'saved' : 'failed' });
  }

  private textOf({ data }: BinderRecord<K>): string {
    return String(data[this.field] ?? '');
  }

  private set(state: LiveTextState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
