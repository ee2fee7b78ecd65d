/** A temporary WAV file. Discard it once it is sent: no audio is kept. */
export type Recorded = {uri: string; discard(): Promise<void>};

export type Recording = {
  finish(): Promise<Recorded>;
  cancel(): void;
};

export type Microphone = {
  /** Whether access is refused and asking again would show no prompt. */
  isBlocked(): Promise<boolean>;
  /** Asks for access and starts recording; null when access is refused. */
  record(): Promise<Recording | null>;
};
