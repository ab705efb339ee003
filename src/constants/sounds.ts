import ringtone from "../../assets/sounds/ringtone.wav";
import siren from "../../assets/sounds/siren.wav";

export const SOUND_FILES = { siren, ringtone };
