import {normalizeText} from './text';

/** Dials the first number in `phone`, which is free text such as "138 0013 8002 / 020-8888 1234". */
export function buildPhoneUrl(phone: string): string {
  const [firstNumber = ''] =
    /\+?\(?\d[\d\s().-]*/.exec(normalizeText(phone)) ?? [];
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
