import type { devices as source } from '../en/devices';

export const devices: typeof source = {
  currentTitle: 'Questo telefono',
  otherTitle: 'L’altro tuo telefono',
  previousTitle: 'Telefono precedente',
  disabled: 'Telefono disattivato',
  disable: {
    current: {
      label: 'Segnala telefono smarrito',
      title: 'Disattivare questo telefono?',
      message:
        'Il telefono che hai in mano non aprirà più la porta. Per usarlo di nuovo dovrai richiedere un codice e passare in reception.',
      nextStep: 'Richiedi un codice per usarlo di nuovo.',
    },
    other: {
      label: 'Disattiva {{device}}',
      title: 'Disattivare {{device}}?',
      message: 'Nessuno potrà aprire la porta con quel telefono. L’operazione è definitiva.',
      nextStep: 'Se l’hai perso, reimposta anche la password.',
    },
    confirm: 'Disattiva telefono',
  },
  passwordReset: {
    label: 'Reimposta la password',
    hint: 'L’hai perso? Una nuova password lo scollega dal tuo account.',
    title: 'Reimpostare la password?',
    message:
      'Invieremo un link a {{email}}. La nuova password scollega tutti i tuoi telefoni, quindi dovrai accedere di nuovo su questo.',
    confirm: 'Invia il link',
    sentTitle: 'Controlla la posta',
    sentMessage: 'Abbiamo inviato un link a {{email}}.',
  },
};
