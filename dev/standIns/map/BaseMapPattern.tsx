import type {MapColors} from '../../../src/styles/mapStyles';
import type {Point} from './createProjection';

interface BaseMapPatternProps {
    id: string;
    center: Point;
    colors: MapColors;
}

const TILE_SIZE = 560;

/** A fictional, seamlessly repeating town. The preview loads no map tiles. */
export function BaseMapPattern({id, center, colors}: BaseMapPatternProps) {
    return (
        <pattern
            id={id}
            x={center.x - TILE_SIZE / 2}
            y={center.y - TILE_SIZE / 2}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse">
            <rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.land} />
            <g fill={colors.park}>
                <rect x={292} y={192} width={54} height={40} rx={10} />
                <rect x={118} y={290} width={88} height={50} rx={12} />
                <rect x={226} y={72} width={48} height={76} rx={10} />
                <rect x={292} y={420} width={54} height={58} rx={10} />
                <rect x={16} y={180} width={72} height={50} rx={12} />
            </g>
            <g fill="none" stroke={colors.road} strokeLinecap="round">
                <path
                    strokeWidth={2.5}
                    opacity={0.75}
                    d="M0 110H216M282 110H430M0 204H216M216 316H440M0 380H430M0 450H282M60 240V560M190 0V278M250 160V410M320 240V410M320 0V180M132 352V560M386 60V490"
                />
                <path strokeWidth={5} d="M0 60H420M0 164H420M0 240H216M0 352H420M0 490H430M104 0V560M158 60V278" />
            </g>
            <path
                fill={colors.water}
                d="M420 0C420 70 392 130 402 210S436 310 422 390 420 500 420 560H500C500 490 520 440 516 370S484 270 486 200 500 70 500 0z"
            />
            <path fill="none" stroke={colors.road} strokeWidth={7} d="M0 278H560M216 0V560M282 0V560M356 0V560" />
        </pattern>
    );
}
