export default {
  link: {
    title: 'Pruebas de la limpieza',
    intact:
      'Comprobado al abrir esta página: la firma es válida y todos los archivos sellados están intactos.',
    details: 'Todas las horas y cifras',
    download: 'Descargar original',
    about: 'Acerca de esta página',
    leftOut:
      'Muestra cómo se limpió un alojamiento entre dos estancias. No incluye notas escritas, instrucciones, incidencias ni fotos de referencia o sustituidas. Quien envió el enlace puede facilitar el informe completo.',
    times:
      'La hora de captura procede del dispositivo que hizo la foto, y la de subida, del servidor.',
    originals:
      'Cada descarga es el archivo original, y el código bajo cada foto es su huella SHA-256.',
    seal: 'El sello y esta comprobación los hace el servidor del emisor, y cubren los cambios posteriores a la aprobación. Para comprobarlos de forma independiente, pide el ZIP de pruebas a quien envió el enlace.',
    checkedAt: 'Comprobado',
    endsAt: 'El enlace caduca',
    ended: {
      title: 'Este enlace no funciona',
      body: 'Ya no está activo o no se copió entero. Pide uno nuevo a quien lo envió.',
    },
    busy: {
      title: 'Demasiadas solicitudes',
      body: 'Vuelve a intentarlo en {{attemptWindowMinutes}} minutos.',
    },
    failed: {
      title: 'No se puede mostrar',
      body: 'Vuelve a abrir el enlace tal como lo recibiste. Si no sirve, avisa a quien lo envió.',
    },
  },
  captioned: 'Copia con pie de foto. El SHA-256 es el del original.',
  title: 'Informe de pruebas de la limpieza',
  page: 'Página {{page}} de {{pages}}',
  allIntact:
    'Al crear este informe, la firma era válida y todos los archivos sellados estaban intactos.',
  issuer: {
    by: 'Emitido por',
    name: '{{workspace}}, con {{product}}',
    key: 'Clave pública',
  },
  contents: {
    title: 'Contenido',
    page: 'pág. {{page}}',
  },
  replacedPhotos: 'Fotos sustituidas o no usadas',
  check: {
    title: 'Cómo leer y comprobar este informe',
    pairs:
      'Este informe documenta la limpieza entre dos estancias. En cada elemento, la referencia muestra cómo debe quedar, y la foto de la limpieza, cómo quedó.',
    times:
      'La hora de captura procede del dispositivo que tomó la foto; la de subida, del servidor.',
    originals:
      'Las fotos de este informe son copias reducidas. El código de cada una es la huella SHA-256 del original. Pide al remitente el ZIP de pruebas: contiene los originales y explica cómo comprobarlos con herramientas comunes.',
    about: 'Sobre este informe',
    copies: 'Las imágenes son copias reducidas, y el remitente puede facilitar los originales.',
    limits:
      'Un sello es la firma del servidor del emisor, sin terceros. Muestra que las fotos y las horas no han cambiado desde la aprobación. Cubre los archivos, no las circunstancias en que se tomaron.',
    undrawable: '□ sustituye a un carácter que la fuente de este informe no puede dibujar.',
    made: 'Informe creado',
    turnover: 'Id. de la limpieza',
    manifest: 'Registro sellado (SHA-256)',
    key: 'Clave del servidor (SHA-256)',
  },
  statement: {
    host: 'Declaración del anfitrión, fuera del registro',
    member: 'Declaración de {{name}}, fuera del registro',
    address: '{{address}} (declaración del anfitrión: dirección actual)',
    reservation: 'Reserva',
    checkIn: 'Llegada',
    cost: 'Coste',
  },
  short: {
    title: 'Informe de limpieza',
    cleaned: 'La limpieza de esta vivienda estuvo a cargo de {{names}}.',
    finished: 'Terminó el {{time}}.',
    started: 'La limpieza a cargo de {{names}} empezó el {{time}} y no se ha terminado.',
    notStarted: 'La limpieza no ha empezado.',
    beforeCheckIn: 'Eso fue {{span}} antes de la llegada declarada.',
    afterCheckIn: 'Eso fue {{span}} después de la llegada declarada.',
    approved: '{{name}} la aprobó el {{time}}.',
    fixesRequested: '{{name}} pidió correcciones el {{time}}.',
    cancelled: 'Se canceló el {{time}}.',
    someRooms: 'Este informe muestra {{shown}} de {{total}} estancias.',
    otherRooms: 'Se omiten: {{names}}.',
    otherFlags: 'Elementos señalados o con incidencia en ellas: {{total}}.',
    results:
      'Siguen las fotos de la limpieza. Las horas son las de la vivienda ({{timezone}}, {{offset}}).',
    note: 'Aviso {{number}}',
    flaggedIn: 'Señalado en la ronda {{round}}',
    withoutPhoto: 'Elementos sin foto',
    leftOut:
      'Este informe breve omite las fotos de referencia y la cronología. Están en el informe completo.',
    otherPhotos:
      'Otras fotos omitidas (de otras estancias, del estado al llegar, adicionales, sustituidas o de incidencias): {{total}}.',
  },
  damage: {
    title: 'Informe de daños',
    reported: '{{name}} lo comunicó el {{time}}.',
    earlier: 'La foto de «antes» se tomó {{span}} antes.',
    approved: '{{name}} aprobó esa limpieza el {{time}}.',
    before: 'Antes',
    after: 'Después',
    chosen: 'Elegida por el anfitrión',
    noBefore: 'Este informe no tiene una foto anterior.',
    words: 'Nota de la incidencia comunicada por {{name}}',
    itemNote: 'Nota de quien limpió sobre este elemento',
    partly: 'Sellado en parte',
    seals:
      'Cada foto indica si está sellada. Las fotos y horas de una limpieza se sellan al aprobarla, y cualquier cambio posterior puede detectarse.',
    textAtSeal:
      'El título y la nota de la incidencia son los del momento de la aprobación y forman parte del sello.',
    textToday:
      'El título y la nota de la incidencia no están sellados: el equipo puede editarlos y se muestran como están hoy.',
    hashes: 'El código bajo cada imagen es la huella SHA-256 del original.',
    removed: 'Fotos quitadas de la incidencia, que se omiten: {{total}}.',
  },
  readme: {
    report: 'Lee esto primero: el resumen, las fotos con sus horas y la cronología.',
    photos: 'Las fotos originales, byte a byte.',
    manifest: 'Cada elemento, evento y foto, con sus horas en UTC y su SHA-256.',
    seal: 'El sello: la firma de manifest.json que hizo el servidor en la aprobación.',
    sealKey: 'La clave anterior del servidor, con la que se hizo el sello.',
    sums: 'Las huellas de los demás archivos, firmadas al crear este ZIP.',
    leftOut:
      'Estas fotos han cambiado o faltan en el servidor. No se incluyen, así que la comprobación las señalará:',
    commands:
      'Para comprobar los archivos, ejecuta estos comandos en esta carpeta. Todos deben terminar bien, y un archivo que no figure en SHA256SUMS no forma parte de las pruebas.',
    key: 'Para confirmar quién firmó, compara public-key.pem con la clave publicada en {{keyUrl}}',
  },
};
