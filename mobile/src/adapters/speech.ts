export interface SpeechSynthesizer {
  /** Returns the ISO 639 codes of the languages for which the phone has a voice. */
  listLanguages(): Promise<string[]>;
  /** Interrupts any other speech. Resolves when this text ends, fails or is interrupted. */
  speak(text: string, language: string): Promise<void>;
  stop(): Promise<void>;
}
