import type { StringTable } from '../en';

export const billing: StringTable['billing'] = {
  title: 'Visitail Pro',
  restore: 'Restaurar',
  restorePurchases: 'Restaurar compras',
  headline: 'Cada cliente.\nCada visita, en directo.',
  upgradeHeadline: 'Paga una vez.\nPro para siempre.',
  upgradeMessage: 'Todo lo de tu plan anual, sin pensar más en renovaciones.',
  reasons: {
    client_limit: 'El plan gratuito incluye un cliente. Con Pro, añade los que quieras.',
    journal: 'Con Pro, un enlace privado muestra toda la estancia a tus clientes.',
    settings: 'Clientes ilimitados y un diario en directo para cada estancia.',
  },
  comparison: {
    free: 'Gratis',
    pro: 'Pro',
    clients: 'Clientes',
    unlimited: 'Ilimitados',
    journal: 'Diario en directo',
    visits: 'Visitas ilimitadas',
    cards: 'Informes en HD',
    pdf: 'PDF de la estancia',
    included: 'incluido',
    excluded: 'no incluido',
    rowLabel: '{{feature}}. Gratis: {{free}}. Pro: {{pro}}.',
  },
  products: {
    yearly: {
      name: 'Anual',
      detail: 'Se renueva cada año',
      purchase: 'Elegir el plan anual',
      summary: '{{price}} al año',
      terms:
        'Se cobrarán {{price}} en tu cuenta de la tienda ahora y cada año, salvo que canceles al menos 24 horas antes de la renovación. Cancela cuando quieras en los ajustes de la tienda.',
    },
    lifetime: {
      name: 'De por vida',
      detail: 'Pago único',
      purchase: 'Elegir Pro de por vida',
      summary: '{{price}} una vez',
      terms: 'Se cobrarán {{price}} en tu cuenta de la tienda una sola vez. No hay renovaciones.',
    },
  },
  loadingPrices: 'Cargando los precios…',
  storeUnavailable: {
    title: 'La tienda no está disponible',
    message: 'Comprueba tu conexión y que has iniciado sesión en la tienda.',
  },
  checkAgain: 'Comprobar de nuevo',
  outcomes: {
    cancelled: {
      title: 'Compra cancelada',
      message: 'No se te ha cobrado nada.',
    },
    pending: {
      title: 'Pendiente de aprobación',
      message: 'Pro se activará en cuanto la tienda confirme el pago.',
    },
    verification_delayed: {
      title: 'Confirmando tu compra',
      message:
        'Está tardando más de lo normal. No compres otra vez: Pro se activará al confirmarse.',
    },
    store_failed: {
      title: 'No se completó la operación',
      message: 'Comprueba tu conexión y vuelve a intentarlo.',
    },
    nothing_to_restore: {
      title: 'Nada que restaurar',
      message: 'Esta cuenta de la tienda no tiene compras de Visitail.',
    },
    inactive: {
      title: 'Esa compra ya no está activa',
      message: 'Ha caducado o se ha reembolsado.',
    },
    other_account: {
      title: 'En uso en otra cuenta',
      message: 'Entra en Visitail con el correo con el que compraste Pro.',
    },
    invalid: {
      title: 'Compra no reconocida',
      message: 'Prueba a restaurarla. Si se te cobró, pide un reembolso a la tienda.',
    },
  },
  success: {
    title: 'Ya tienes Pro',
    message: 'Disfruta de clientes ilimitados y diarios en directo. ¡Gracias!',
    actions: {
      client_limit: 'Añadir un cliente',
      journal: 'Continuar',
      settings: 'Listo',
    },
  },
  cancelYearlyReminder:
    'Pro de por vida no cancela tu suscripción anual. Cancélala en la tienda para que no se renueve.',
  manageSubscription: 'Gestionar la suscripción',
  manageFailed: 'No se pudo abrir la tienda. Ábrela y ve a Suscripciones.',
  plan: {
    names: {
      free: 'Plan gratuito',
      renewing: 'Pro anual',
      ending: 'Pro anual',
      expired: 'Pro ha caducado',
      lifetime: 'Pro de por vida',
    },
    details: {
      free: 'Un cliente, visitas ilimitadas',
      renewing: 'Se renueva el {{date}}',
      ending: 'Termina el {{date}}',
      expired:
        'Terminó el {{date}}. Tus clientes y visitas siguen disponibles; para nuevos clientes y diarios necesitas Pro.',
      lifetime: 'Clientes ilimitados y diarios en directo',
    },
    upgrade: 'Pasar a Pro',
    renew: 'Renovar Pro',
    switchToLifetime: 'Pro de por vida',
  },
};
