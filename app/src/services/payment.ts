import {createAccountStore} from '../utils/accountStore';

export const paymentStore = createAccountStore('payment', {});

export function resumePayment(): void {}
