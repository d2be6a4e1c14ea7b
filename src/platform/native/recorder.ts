import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';
import Sound, {
  AudioEncoderAndroidType,
  type AudioSet,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import {convertDecibelsToLevel} from '../audioLevel';
import type {
  Recorder,
  RecordingProgress,
  RecordingStartResult,
  RecordingStopResult,
} from '../recorder';
import {deletePath} from './files';
import {requestMicrophonePermission} from './permissions';

// The library's `uri` parameter takes a path. iOS derives the container format
// from the extension.
const RECORDING_PATH = `${CachesDirectoryPath}/recording.m4a`;
const PROGRESS_INTERVAL_SECONDS = 0.1;

const AUDIO_SETTINGS: AudioSet = {
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AVFormatIDKeyIOS: 'aac',
  AudioChannels: 1,
  AudioSamplingRate: 16000,
  // The default of 192 kbit/s is invalid for mono AAC at this sampling rate.
  AudioEncodingBitRate: 32000,
};

export function createNativeRecorder(): Recorder {
  // A stop or cancel that arrives during a start must run after it.
  const mutex = new Mutex();
  let isRecording = false;

  async function startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<RecordingStartResult> {
    const permission = await requestMicrophonePermission();
    if (permission !== 'granted') {
      return {status: permission};
    }
    await cancelRecording();
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    try {
      await Sound.startRecorder(RECORDING_PATH, AUDIO_SETTINGS, true);
    } catch {
      // The library's errors carry no code.
      return {status: 'unavailable'};
    }
    isRecording = true;
    Sound.addRecordBackListener(({currentMetering, currentPosition}) =>
      onProgress({
        level: convertDecibelsToLevel(currentMetering ?? -Infinity),
        durationMs: currentPosition,
      }),
    );
    return {status: 'started'};
  }

  async function stopRecording(): Promise<RecordingStopResult> {
    if (!isRecording) {
      return {status: 'empty'};
    }
    isRecording = false;
    Sound.removeRecordBackListener();
    try {
      const uri = await Sound.stopRecorder();
      return {status: 'recorded', file: {uri, mimeType: 'audio/mp4'}};
    } catch {
      // Android's MediaRecorder throws if it stops before the first sample.
      return {status: 'empty'};
    }
  }

  async function cancelRecording(): Promise<void> {
    if (isRecording) {
      await stopRecording();
      await deletePath(RECORDING_PATH);
    }
  }

  return {
    startRecording: onProgress =>
      mutex.runExclusive(() => startRecording(onProgress)),
    stopRecording: () => mutex.runExclusive(stopRecording),
    cancelRecording: () => mutex.runExclusive(cancelRecording),
  };
}
