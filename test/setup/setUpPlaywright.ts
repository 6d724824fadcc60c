// Playwright calls a global setup module's default export.
export {warmPreviewBundle as default} from '../../dev/stack/warmPreviewBundle';
