import {get} from 'node:http';
import {text} from 'node:stream/consumers';
import {previewUrl} from '../ports';
import {StackError} from './StackError';

/** Makes Metro compile the preview's scripts, which takes a minute or more with an empty cache. */
export async function warmPreviewBundle(): Promise<void> {
    const page = await downloadText(new URL(previewUrl));
    for (const [, source = ''] of page.matchAll(/<script[^>]*\ssrc="([^"]+)"/g)) {
        await downloadText(new URL(source.replaceAll('&amp;', '&'), previewUrl));
    }
}

// fetch() gives up after five minutes without headers, which a first compilation on a busy machine can exceed.
function downloadText(url: URL): Promise<string> {
    return new Promise((resolve, reject) => {
        get(url, response => {
            text(response).then(body => {
                if (response.statusCode === 200) {
                    resolve(body);
                } else {
                    reject(new StackError(`GET ${url} returned ${response.statusCode}: ${body.slice(0, 500)}`));
                }
            }, reject);
        }).on('error', error => reject(new StackError(`GET ${url} failed (${error.message}). Start npm run dev.`)));
    });
}
