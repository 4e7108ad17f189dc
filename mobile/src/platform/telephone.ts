import { readDigits } from '@dairy/domain';
import { Linking, Platform } from 'react-native';

/** A list often has two numbers in one cell. The first is taken. */
const dialled = (phone: string): string =>
  readDigits(phone)
    .replace(/(\d{10})\D.*|[,;/].*/s, '$1')
    .replace(/[^\d+]/g, '');

export function openCall(phone: string): Promise<void> {
  return Linking.openURL(`tel:${dialled(phone)}`);
}

/** The phone's own SMS app, with the text ready to send. With no number, that app asks for one. */
export function openMessage(phone: string, text: string): Promise<void> {
  return Linking.openURL(`sms:${dialled(phone)}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`);
}
