const FILES = import.meta.glob<string>('../../assets/sounds/raw/*.wav', {eager: true, import: 'default'});

export default class Sound {
    static MAIN_BUNDLE = '';

    static setCategory() {}

    private readonly audio: HTMLAudioElement;

    constructor(name: string, _folder: string, onLoad?: (error: null) => void) {
        this.audio = new Audio(FILES[`../../assets/sounds/raw/${name}`]);
        queueMicrotask(() => onLoad?.(null));
    }

    setNumberOfLoops(loops: number) {
        this.audio.loop = loops < 0;
        return this;
    }

    play(onEnd?: (success: boolean) => void) {
        this.audio.onended = () => onEnd?.(true);
        this.start();
        return this;
    }

    release() {
        removeEventListener('click', this.start, true);
        this.audio.pause();
    }

    /** A page that has not been tapped yet may not play, so it tries again at the next tap. */
    private readonly start = () => {
        this.audio.play().catch((error: DOMException) => {
            if (error.name === 'NotAllowedError') {
                addEventListener('click', this.start, {capture: true, once: true});
            }
        });
    };
}
