import {readFile} from 'node:fs/promises';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import path from 'node:path';
import {createConnectMiddleware, loadConfig} from 'metro';
import {host, ports, previewUrl} from '../ports';

async function servePreview(): Promise<void> {
    const config = await loadConfig({config: path.join(__dirname, 'metro.config.js'), port: ports.preview});
    // No hot reload server is attached, so saving a file never reloads a page that a test is driving.
    const {metroServer} = await createConnectMiddleware(config, {watch: true});

    async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
        const {pathname, searchParams} = new URL(request.url ?? '/', previewUrl);
        if (pathname === '/') {
            const page = await readFile(path.join(__dirname, 'index.html'), 'utf8');
            response.writeHead(200, {'Content-Type': 'text/html; charset=utf-8'});
            // Benchmarks load /?release, because React's development checks dominate render times.
            response.end(searchParams.has('release') ? page.replace('dev=true', 'dev=false') : page);
        } else if (pathname === '/status') {
            response.writeHead(200, {'Cache-Control': 'no-store'}).end();
        } else {
            metroServer.processRequest(request, response, () => response.writeHead(404).end());
        }
    }

    createServer((request, response) => void handleRequest(request, response)).listen(ports.preview, host, () =>
        console.log(`Preview server ready: ${previewUrl}`),
    );
}

void servePreview();
