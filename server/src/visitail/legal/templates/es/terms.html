{% extends "layout.html" %}

{% block revision_date %}Actualización: 8 de enero de 2027{% endblock %}

{% block highlights %}
<h2>En resumen</h2>
<ul>
  <li>El plan gratuito cubre un cliente, con visitas ilimitadas e informes a máxima calidad.</li>
  <li>Pro añade clientes ilimitados y el diario en directo.</li>
  <li>Tus fotos y notas siguen siendo tuyas.</li>
  <li>Tus datos están en tu teléfono: haz copias de seguridad.</li>
</ul>
{% endblock %}

{% block sections %}
<h2>Usar Visitail</h2>
<p>Visitail ayuda a quienes cuidan mascotas por cuenta propia a registrar sus visitas e informar a
  los dueños. Al usarlo aceptas estas condiciones. Inicias sesión con un código enviado a tu correo,
  así que mantén ese buzón protegido.</p>
<p>El servicio que prestas es un acuerdo entre tu cliente y tú. Visitail no da consejo veterinario y
  nunca calcula ni sugiere una dosis.</p>

<h2>Comprar Pro</h2>
<ul>
  <li><strong>El plan anual</strong> es una suscripción. Se renueva cada año, al precio que muestre
    tu tienda, salvo que la canceles al menos 24 horas antes de que termine el periodo.</li>
  <li><strong>El plan de por vida</strong> es un pago único y dura mientras se ofrezca
    Visitail.</li>
</ul>
<p>App Store o Google Play cobra el pago y gestiona las cancelaciones y los reembolsos, según sus
  propias condiciones. Comprar el plan de por vida, eliminar tu cuenta o desinstalar la app no
  cancela una suscripción: cancélala en tu cuenta de la tienda.</p>
<p>Una compra desbloquea una sola cuenta de Visitail a la vez. Si eliminas esa cuenta, puedes
  restaurar la compra en otra.</p>

<h2>Cuando termina Pro</h2>
<p>Puedes seguir trabajando con tus clientes actuales, con visitas, informes y PDF. No puedes añadir
  clientes por encima del límite gratuito ni compartir diarios nuevos. Los diarios ya compartidos se
  pueden leer hasta que caduque su enlace, pero dejan de actualizarse.</p>

<h2>Tu contenido</h2>
<p>Lo que creas es tuyo. Nos autorizas a guardar y mostrar lo que compartes, solo para ofrecer tus
  diarios. Asegúrate de que puedes compartirlo y de que tu cliente acepta las fotos de sus mascotas
  y de su casa. Cualquiera que tenga el enlace de un diario puede abrirlo.</p>
<p>No uses Visitail con fines ilícitos, abusivos o engañosos, ni interfieras en el servicio. En ese
  caso podemos retirar el contenido o cerrar la cuenta.</p>

<h2>Tus datos</h2>
<p>Los clientes, estancias y visitas se guardan en tu teléfono. No tenemos ninguna copia de
  seguridad y no podemos recuperarlos si lo pierdes. Un diario es temporal: su enlace deja de
  funcionar 72 horas después de terminar la estancia. Exporta en PDF las estancias que quieras
  conservar.</p>

<h2>Disponibilidad y responsabilidad</h2>
<p>Trabajamos para que Visitail funcione siempre, pero lo ofrecemos tal cual y no podemos garantizar
  que nunca se interrumpa ni que otra app entregue tu mensaje. En la medida en que la ley lo
  permita, no respondemos de daños indirectos, y nuestra responsabilidad se limita a lo que hayas
  pagado en los últimos 12 meses. Tus derechos legales no se ven afectados.</p>

<h2>Baja, cambios y contacto</h2>
<p>Puedes eliminar tu cuenta en Ajustes cuando quieras. Si estas condiciones cambian, la nueva
  versión aparecerá aquí con su fecha. Para cualquier duda:</p>
{% endblock %}
