// Replaces @types/qrcode, which would declare Node's globals throughout src.
declare module 'qrcode' {
  export function create(
    text: string,
    options: { errorCorrectionLevel: 'L' | 'M' | 'Q' | 'H'; maskPattern?: number },
  ): { modules: { size: number } };
}
