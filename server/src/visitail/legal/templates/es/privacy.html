{% extends "layout.html" %}

{% block revision_date %}Actualización: 8 de enero de 2027{% endblock %}

{% block highlights %}
<h2>En resumen</h2>
<ul>
  <li>Tus clientes, visitas y fotos se quedan en tu teléfono.</li>
  <li>No se sube nada de una estancia hasta que compartes su diario.</li>
  <li>No conservamos tu dirección de correo.</li>
  <li>Sin anuncios, analítica, cookies ni rastreo.</li>
</ul>
{% endblock %}

{% block sections %}
<h2>Lo que se queda en tu teléfono</h2>
<p>Los clientes, mascotas, estancias, visitas, fotos, informes y PDF se crean y se guardan en tu
  teléfono, y pueden formar parte de sus propias copias de seguridad. Nunca recibimos los nombres de
  los dueños, los teléfonos ni las notas sobre mascotas de tus fichas de clientes, ni las
  coordenadas GPS.</p>
<p>Los informes y los PDF se envían con la app que elijas, como Mensajes o WhatsApp, sin pasar por
  nuestro servidor.</p>

<h2>Ubicación</h2>
<p>Con tu permiso, la app lee tu ubicación una sola vez, al empezar una visita. Nunca lo hace
  durante las visitas, entre ellas ni en segundo plano. El servicio de mapas de tu teléfono (Apple o
  Google) la convierte en una calle y una localidad, sin número.</p>

<h2>Lo que guardamos de tu cuenta</h2>
<ul>
  <li><strong>Una huella de tu dirección de correo.</strong> Es un hash con clave, que reconoce la
    dirección cuando inicias sesión. La dirección en sí solo se guarda, cifrada, hasta que se envía
    tu código de acceso.</li>
  <li><strong>El perfil de tu negocio:</strong> nombre, logo, idioma predeterminado y color.</li>
  <li><strong>Tu plan</strong> y, tras una compra, el recibo de la tienda con su estado y sus
    fechas. Nunca vemos tus datos de pago.</li>
  <li><strong>Registros de seguridad temporales:</strong> huellas de los códigos de acceso y de las
    direcciones IP, que limitan los intentos. Se eliminan en un día como máximo.</li>
</ul>

<h2>Lo que guardamos cuando compartes un diario</h2>
<p>Solo de esa estancia: los nombres de las mascotas, el idioma del cliente, cuándo termina la
  estancia, cuándo se abrió el diario por última vez y, de cada visita, las horas, la calle y la
  localidad, las tareas, la medicación, la nota y las fotos. Los datos ocultos de las fotos, como la
  ubicación, se eliminan. Lo que escribas en una nota aparece tal cual.</p>
<p>Los diarios pertenecen a tu cuenta seudónima, para que al eliminarla se borren, y muestran el
  nombre de tu negocio.</p>
<p>Cualquiera que tenga el enlace puede abrir el diario, sin cuenta. La página no muestra fechas
  futuras y pide a los buscadores que no la indexen.</p>

<h2>Cuánto tiempo lo conservamos</h2>
<ul>
  <li>El enlace de un diario deja de funcionar 72 horas después de terminar la estancia, o en cuanto
    recibimos tu solicitud de revocarlo. Entonces se eliminan sus visitas y fotos. Solo conservamos
    el enlace, su idioma y sus fechas, para indicar que el diario ya no está disponible.</li>
  <li>Lo que se sube y no llega a formar parte de un diario compartido se elimina a las 24
    horas.</li>
  <li>Todo lo demás se conserva hasta que eliminas tu cuenta.</li>
</ul>

<h2>Quién más trata los datos</h2>
<p>Nuestro proveedor de alojamiento almacena los datos anteriores y nuestro proveedor de correo
  entrega los códigos de acceso. Apple o Google procesa las compras y nos las confirma. No vendemos
  ningún dato tuyo. Los registros de nuestra aplicación no contienen direcciones de correo,
  direcciones IP, códigos ni enlaces de diarios.</p>

<h2>Tus opciones y contacto</h2>
<p>En Ajustes puedes editar tu perfil, revocar todos los diarios o eliminar tu cuenta. Al eliminarla
  se borran de nuestro servidor tu perfil, logo, registros de compras, diarios y fotos, y se borran
  tus datos de ese teléfono.</p>
<p>Solo usamos estos datos para ofrecer Visitail y mantenerlo seguro. Puedes reclamar ante tu
  autoridad de protección de datos. Para pedir una copia, una corrección o la supresión de datos,
  tanto si cuidas mascotas como si son tuyas, escríbenos:</p>
{% endblock %}
