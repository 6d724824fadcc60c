import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import type {ViewfinderProps} from '../../src/adapters/CameraAdapter';
import {drawFoodScene, SCENE_HEIGHT, SCENE_WIDTH} from './drawFoodScene';

export function ViewfinderStandIn({ref, style, onReady}: ViewfinderProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const reportReady = useEffectEvent(() => onReady?.());

    useEffect(() => {
        const context = canvasRef.current?.getContext('2d');
        if (context) {
            drawFoodScene(context);
            reportReady();
        }
    }, []);

    useImperativeHandle(ref, () => ({
        async takePhoto() {
            if (!canvasRef.current) {
                throw new Error('takePhoto was called after the viewfinder unmounted');
            }
            return canvasRef.current.toDataURL('image/jpeg', 0.92);
        },
    }));

    return (
        <View style={style}>
            <canvas
                ref={canvasRef}
                width={SCENE_WIDTH}
                height={SCENE_HEIGHT}
                style={{position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'}}
            />
        </View>
    );
}
