import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import type {CameraProps, CodeScanner} from 'react-native-vision-camera';
import {create} from 'zustand';

declare const BarcodeDetector: new (options: {formats: string[]}) => {
    detect(video: HTMLVideoElement): Promise<{rawValue: string}[]>;
};

const SCAN_EVERY_MS = 200;

/** Some browsers cannot read codes, and none offers its camera without HTTPS. */
const CAN_SCAN = 'BarcodeDetector' in window && 'mediaDevices' in navigator;

const openCamera = () => navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}});
const closeCamera = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

export const useCameraPermission = create<{hasPermission: boolean; requestPermission(): Promise<boolean>}>(set => ({
    hasPermission: false,
    async requestPermission() {
        const stream = CAN_SCAN && (await openCamera().catch(() => false as const));
        if (stream) {
            closeCamera(stream);
        }
        set({hasPermission: Boolean(stream)});
        return Boolean(stream);
    },
}));

const DEVICE = CAN_SCAN ? {id: 'back', position: 'back'} : undefined;

export const useCameraDevice = () => DEVICE;

export const useCodeScanner = (scanner: CodeScanner) => scanner;

export function Camera({style, isActive, codeScanner, onError}: CameraProps) {
    const preview = useRef<HTMLVideoElement>(null);
    const fail = useEffectEvent((error: never) => onError?.(error));
    const scan = useEffectEvent(async (video: HTMLVideoElement, detector: InstanceType<typeof BarcodeDetector>) => {
        // Detection fails until the first frame has arrived.
        const found = await detector.detect(video).catch(() => []);
        if (found.length > 0) {
            const codes = found.map(({rawValue}) => ({type: 'qr' as const, value: rawValue}));
            codeScanner?.onCodeScanned(codes, {width: video.videoWidth, height: video.videoHeight});
        }
    });

    useEffect(() => {
        if (!isActive) {
            return;
        }
        const video = preview.current!;
        const detector = new BarcodeDetector({formats: ['qr_code']});
        const opening = openCamera().then(stream => (video.srcObject = stream), fail as (error: unknown) => void);
        const timer = setInterval(() => scan(video, detector), SCAN_EVERY_MS);
        return () => {
            clearInterval(timer);
            void opening.then(stream => stream && closeCamera(stream));
        };
    }, [isActive]);

    return (
        <View style={style}>
            <video ref={preview} aria-hidden autoPlay muted playsInline style={{height: '100%', objectFit: 'cover'}} />
        </View>
    );
}
