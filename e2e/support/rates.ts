import type { Phone } from './phone';

export async function openRates(phone: Phone) {
  await phone.more('Prices');
  await phone.press(/Milk rates/);
}

export async function openForm(phone: Phone) {
  await openRates(phone);
  await phone.press('Set a rate');
}
