// The package has JSDoc but no declarations. This is the part in use.
declare module 'sherpa-onnx-node' {
  type OfflineStream = {
    acceptWaveform(sound: {samples: Float32Array; sampleRate: number}): void;
  };
  export class OfflineRecognizer {
    static createAsync(config: {
      modelConfig: object;
    }): Promise<OfflineRecognizer>;
    createStream(): OfflineStream;
    decodeAsync(stream: OfflineStream): Promise<{text: string}>;
  }
  const sherpa: {OfflineRecognizer: typeof OfflineRecognizer};
  export default sherpa;
}
