declare module 'speech-rule-engine' {
  export function setupEngine(options: { domain: string; locale: string }): Promise<void>;
  export function engineReady(): Promise<void>;
  export function toSpeech(mathMl: string): string;
}
