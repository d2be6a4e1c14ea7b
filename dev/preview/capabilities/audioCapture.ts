import {convertDecibelsToLevel} from '../../../src/platform/audioLevel';
import type {RecordingProgress} from '../../../src/platform/recorder';

const SAMPLE_RATE = 16000;
const PROGRESS_INTERVAL_MS = 100;

export interface AudioCapture {
  /** Releases the microphone. Returns `null` if no sample was captured. */
  stopCapture(): Promise<AudioBuffer | null>;
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peak = Math.max(...samples.map(Math.abs));
  return convertDecibelsToLevel(20 * Math.log10(peak));
}

/** Records `stream`, and decodes the recording at 16 kHz when it stops. */
export function startCapture(
  stream: MediaStream,
  onProgress: (progress: RecordingProgress) => void,
): AudioCapture {
  const context = new AudioContext({sampleRate: SAMPLE_RATE});
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);

  const mediaRecorder = new MediaRecorder(stream);
  const recording = new Promise<Blob>(resolve =>
    mediaRecorder.addEventListener('dataavailable', ({data}) => resolve(data)),
  );
  mediaRecorder.start();

  const startTime = Date.now();
  const timerId = window.setInterval(() => {
    const durationMs = Date.now() - startTime;
    onProgress({level: measureLevel(analyser), durationMs});
  }, PROGRESS_INTERVAL_MS);

  return {
    async stopCapture() {
      window.clearInterval(timerId);
      mediaRecorder.stop();
      stream.getTracks().forEach(track => track.stop());
      const encodedAudio = await (await recording).arrayBuffer();
      // Decoding rejects a recording without samples.
      const audio = await context
        .decodeAudioData(encodedAudio)
        .catch(() => null);
      await context.close();
      return audio;
    },
  };
}
