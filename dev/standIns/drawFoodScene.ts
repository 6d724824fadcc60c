type Shades = readonly [highlight: string, base: string, shadow: string];

export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 1600;

const FRUIT_SHADES: readonly Shades[] = [
    ['#F58A6E', '#CE3326', '#701410'],
    ['#FFC878', '#F28C1E', '#A04C08'],
    ['#DDEE96', '#8FBA3A', '#466C18'],
];
const CRUST_SHADES: Shades = ['#F0C98A', '#C6853E', '#71401A'];

function drawShadow(context: CanvasRenderingContext2D, drawShape: () => void): void {
    context.save();
    Object.assign(context, {shadowColor: 'rgba(30, 16, 6, 0.55)', shadowBlur: 30, shadowOffsetX: 8, shadowOffsetY: 14});
    drawShape();
    context.restore();
}

function drawSphere(context: CanvasRenderingContext2D, radius: number, [highlight, base, shadow]: Shades): void {
    const gradient = context.createRadialGradient(-radius * 0.3, -radius * 0.35, radius * 0.05, 0, 0, radius * 1.05);
    gradient.addColorStop(0, highlight);
    gradient.addColorStop(0.55, base);
    gradient.addColorStop(1, shadow);
    context.fillStyle = gradient;
    context.beginPath();
    context.arc(0, 0, radius, 0, 2 * Math.PI);
    drawShadow(context, () => context.fill());
}

function drawTable(context: CanvasRenderingContext2D): void {
    for (let x = 0; x < SCENE_WIDTH; x += 4) {
        const isPlankGap = x % 240 === 0;
        context.fillStyle = `hsl(30 36% ${isPlankGap ? 30 : 56 + Math.sin(x * 0.013) * 3 + Math.random() * 4}%)`;
        context.fillRect(x, 0, 4, SCENE_HEIGHT);
    }
}

function drawCrate(context: CanvasRenderingContext2D, top: number, height: number): void {
    context.fillStyle = '#E2C08D';
    drawShadow(context, () => context.fillRect(90, top, SCENE_WIDTH - 180, height));
    context.fillStyle = '#5C3E22';
    context.fillRect(120, top + 30, SCENE_WIDTH - 240, height - 60);
}

function drawFruit(context: CanvasRenderingContext2D, x: number, y: number, shades: Shades): void {
    context.setTransform(1, 0, 0, 1, x + Math.random() * 22 - 11, y + Math.random() * 22 - 11);
    drawSphere(context, 78 + Math.random() * 9, shades);
    context.rotate(Math.random() * 2 * Math.PI);
    context.translate(Math.random() * 30, 0);
    context.fillStyle = shades[2];
    context.beginPath();
    context.ellipse(0, 0, 11, 9, 0, 0, 2 * Math.PI);
    context.fill();
    context.fillStyle = '#45290F';
    context.fillRect(-2, -3, 22, 6);
    context.resetTransform();
}

function drawLoaf(context: CanvasRenderingContext2D, x: number, y: number): void {
    context.setTransform(1, 0, 0, 1.7, x, y);
    context.rotate(Math.random() * 0.3 - 0.15);
    drawSphere(context, 116, CRUST_SHADES);
    context.fillStyle = '#F7E4BC';
    for (const offset of [-55, 0, 55]) {
        context.beginPath();
        context.ellipse(0, offset, 66, 8, -0.3, 0, 2 * Math.PI);
        context.fill();
    }
    context.resetTransform();
}

/** Draws crates of fruit and bread on a table, seen from above. Each call gives a slightly different picture. */
export function drawFoodScene(context: CanvasRenderingContext2D): void {
    drawTable(context);
    drawCrate(context, 150, 720);
    const firstShadeIndex = Math.floor(Math.random() * FRUIT_SHADES.length);
    FRUIT_SHADES.forEach((shades, shadeIndex) => {
        const left = 208 + ((firstShadeIndex + shadeIndex) % FRUIT_SHADES.length) * 314;
        for (let fruitIndex = 0; fruitIndex < 8; fruitIndex++) {
            drawFruit(context, left + (fruitIndex % 2) * 157, 272 + Math.floor(fruitIndex / 2) * 158, shades);
        }
    });
    drawCrate(context, 930, 500);
    for (const x of [245, 482, 718, 955]) {
        drawLoaf(context, x, 1180);
    }
}
