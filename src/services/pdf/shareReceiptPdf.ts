import boldFontAsset from '../../../assets/fonts/PlusJakartaSans-Bold.ttf';
import regularFontAsset from '../../../assets/fonts/PlusJakartaSans-Medium.ttf';
import type {Adapters} from '../../adapters/Adapters';
import type {Receipt} from '../../domain/records/buildReceipt';
import {getDeviceCountryCode} from '../../utils/deviceLocale';

export async function shareReceiptPdf({fileStorage, sharing}: Adapters, receipt: Receipt) {
    // pdf-lib and fontkit decompress their tables as they load, so they are required on first use.
    const {renderReceiptPdf}: typeof import('./renderReceiptPdf') = require('./renderReceiptPdf');
    const [regular, bold] = await Promise.all([
        fileStorage.readAsset(regularFontAsset),
        fileStorage.readAsset(boldFontAsset),
    ]);
    const {bytes, hasMissingCharacters} = await renderReceiptPdf(receipt, {regular, bold}, getDeviceCountryCode());
    await sharing.shareFile({fileName: receipt.fileName, mimeType: 'application/pdf', bytes});
    return {hasMissingCharacters};
}
