import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { Cues } from "..";

const AWAKE_FOR = "puff-timer";

/** Made on first use, and kept for the life of the app. */
let player: AudioPlayer | undefined;

export const systemCues: Cues = {
  chime: async () => {
    if (!player) {
      await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: true });
      player = createAudioPlayer(require("../../../assets/sounds/reminder.wav") as number);
    } else {
      await player.seekTo(0);
    }
    player.play();
  },
  // The longest pattern that there is: the phone may be lying on a table.
  vibrate: () => notificationAsync(NotificationFeedbackType.Error),
  keepScreenOn: (on) => (on ? activateKeepAwakeAsync(AWAKE_FOR) : deactivateKeepAwake(AWAKE_FOR)),
};
