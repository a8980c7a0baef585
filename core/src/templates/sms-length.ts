import { SegmentedMessage } from 'sms-segments-calculator';

export interface SmsLength {
  segments: number;
  encoding: 'GSM-7' | 'UCS-2';
  /** The first character that forces UCS-2, where one SMS holds 70 characters and not 160. */
  wideCharacter: string | null;
}

export function smsLength(text: string): SmsLength {
  const message = new SegmentedMessage(text);
  return {
    segments: message.segmentsCount,
    encoding: message.encodingName,
    wideCharacter: message.getNonGsmCharacters()[0] ?? null,
  };
}
