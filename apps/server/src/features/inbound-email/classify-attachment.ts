import type { Attachment } from 'postal-mime';
import sharp from 'sharp';
import { parseEInvoice } from '../extraction/e-invoice/parse-e-invoice.ts';
import { detectMimeType } from '../receipts/decoding/detect-mime-type.ts';

const METADATA_TYPE_PATTERN = /calendar|\/ics$|vcard|-signature$|pkpass/;
const GRAPHIC_TYPE_PATTERN = /^image\/(gif|svg)/;
const LEGAL_TEXT_NAME_PATTERN = /(?<![a-z])(agb|terms|privacy)(?![a-z])|widerruf|datenschutz|bedingungen/i;

const MIN_IMAGE_SIZE = { width: 150, height: 150 };
// Logos and banners in a message's HTML have less height than a legible photo.
const MIN_EMBEDDED_PHOTO_SIZE = { width: 250, height: 450 };

/**
 * - `message`: a forwarded email.
 * - `decoration`: an icon, tracking pixel, calendar entry, contact card or signature. It is ignored.
 * - `small_image`: an embedded logo, banner or screenshot. It is stored only if nothing else can be the receipt.
 * - `receipt`: the file that the message was sent for.
 * - `supplement`: any other file. The message's text can still be the receipt.
 */
type AttachmentRole = 'message' | 'decoration' | 'small_image' | 'receipt' | 'supplement';

async function isSmallImage(content: Uint8Array, minSize: { width: number; height: number }) {
  try {
    const { width, height } = (await sharp(content).metadata()).autoOrient;
    return width < minSize.width || height < minSize.height;
  } catch {
    // storeReceipt decodes the file and names its defect.
    return false;
  }
}

async function hasReceiptType(content: Uint8Array): Promise<boolean> {
  try {
    // detectMimeType reports all markup as XML, including the HTML parts that mail clients attach.
    if ((await detectMimeType(content)) === 'application/xml') parseEInvoice(content);
    return true;
  } catch {
    return false;
  }
}

export async function classifyAttachment(
  attachment: Attachment,
  content: Uint8Array,
): Promise<AttachmentRole> {
  const { mimeType, filename, related, disposition } = attachment;
  if (mimeType === 'message/rfc822' || filename?.toLowerCase().endsWith('.eml')) return 'message';
  if (METADATA_TYPE_PATTERN.test(mimeType)) return 'decoration';

  const isImage = mimeType.startsWith('image/');
  if (isImage && (await isSmallImage(content, MIN_IMAGE_SIZE))) return 'decoration';
  if (isImage && (related || disposition === 'inline')) {
    if (GRAPHIC_TYPE_PATTERN.test(mimeType)) return 'decoration';
    // A large embedded image is either a photo from a phone's mail app or a product picture.
    return (await isSmallImage(content, MIN_EMBEDDED_PHOTO_SIZE)) ? 'small_image' : 'supplement';
  }
  if (LEGAL_TEXT_NAME_PATTERN.test(filename ?? '')) return 'supplement';
  return (await hasReceiptType(content)) ? 'receipt' : 'supplement';
}
