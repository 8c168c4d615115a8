/** A phone's camera decodes QR codes by itself. */
export async function prepareQrDecoder(): Promise<void> {}
