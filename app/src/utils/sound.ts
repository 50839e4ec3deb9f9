import {Platform, Vibration} from 'react-native';
import Sound from 'react-native-sound';

/** Plays until the returned function is called, or the sound ends. */
function play(file: string, loops: number): () => void {
    // "Playback" sounds through iOS's silent switch. Mixing with other apps there adds an option that it refuses.
    Sound.setCategory('Playback', Platform.OS === 'android');
    let isWanted = true;
    // A player is released after each use, or iOS would play it again when the audio route changes.
    const sound = new Sound(file, Sound.MAIN_BUNDLE, () => {
        if (isWanted) {
            sound.setNumberOfLoops(loops).play(() => sound.release());
        } else {
            sound.release();
        }
    });
    return () => {
        isWanted = false;
        sound.release();
    };
}

/** Rings until the returned function is called. */
export function ring(): () => void {
    return play('new_order.wav', -1);
}

export function beepAndVibrate(isSuccess: boolean): void {
    play(isSuccess ? 'scan_ok.wav' : 'scan_error.wav', 0);
    Vibration.vibrate(isSuccess ? 100 : [0, 200, 100, 200]);
}
