import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const AWAKE_TAG = 'lift';
const ignore = (): void => {};

let player: AudioPlayer | undefined;

/** Loads the chime ahead of its use. */
export function prepareChime(): AudioPlayer {
  player ??= createAudioPlayer(require('../../../assets/rest-over.wav'));
  // Lifters listen to music: the chime sounds over it, with the ringer off too, and does not stop it.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(ignore);
  return player;
}

export async function soundRestOver(): Promise<void> {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
  const chime = player ?? prepareChime();
  await chime.seekTo(0);
  chime.play();
}

/** Returns a function that lets the screen sleep again. A browser may refuse, harmlessly. */
export function keepScreenAwake(): () => void {
  const asked = activateKeepAwakeAsync(AWAKE_TAG);
  asked.catch(ignore);
  return () => void asked.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(ignore);
}
