import type { StringTable } from '../en';

export const settings: StringTable['settings'] = {
  title: 'Ajustes',
  editProfile: 'Nombre, logo y color',
  profileUnsynced: 'Guardado, falta sincronizar',
  preferences: 'Preferencias',
  language: 'Idioma de la app',
  appearance: 'Apariencia',
  system: 'Automático',
  systemDetail: 'Sigue el ajuste del teléfono',
  light: 'Clara',
  dark: 'Oscura',
  data: 'Tus datos',
  localRecords: 'Tus datos están en este teléfono',
  localRecordsDetail:
    'El servidor de Visitail solo guarda tu perfil, tu plan y los diarios que compartes. Mantén activa la copia de seguridad del teléfono.',
  about: 'Acerca de',
  legal: {
    privacy: 'Política de privacidad',
    terms: 'Condiciones de uso',
    privacyShort: 'Privacidad',
    termsShort: 'Condiciones',
    openFailed: 'No se pudo abrir la página. Comprueba que tienes un navegador.',
  },
  version: 'Visitail, versión {{version}}',
  account: 'Cuenta',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus clientes y visitas se quedan en este teléfono y los verás al volver a entrar.',
    pendingRevocations_one:
      '{{count}} enlace de diario que revocaste aún funciona por falta de conexión. Si cierras sesión, seguirá activo hasta que vuelvas a entrar o caduque.',
    pendingRevocations_other:
      '{{count}} enlaces de diario que revocaste aún funcionan por falta de conexión. Si cierras sesión, seguirán activos hasta que vuelvas a entrar o caduquen.',
  },
};
