export default {
  link: {
    title: 'Prove della pulizia',
    intact:
      'Verificato all’apertura di questa pagina: la firma è valida e tutti i file sigillati sono integri.',
    details: 'Tutti gli orari e i conteggi',
    download: 'Scarica l’originale',
    about: 'Informazioni su questa pagina',
    leftOut:
      'Mostra come è stato pulito un alloggio tra due soggiorni. Non contiene note scritte, istruzioni, problemi né foto di riferimento o sostituite. Il mittente può fornire il rapporto completo.',
    times:
      'L’ora dello scatto viene dal dispositivo che ha fatto la foto, quella di caricamento dal server.',
    originals:
      'Ogni download è il file originale e il codice sotto la foto è la sua impronta SHA-256.',
    seal: 'Il sigillo e questa verifica sono del server dell’emittente e riguardano le modifiche successive all’approvazione. Per una verifica indipendente, chiedi al mittente lo ZIP delle prove.',
    checkedAt: 'Verificato',
    endsAt: 'Il link scade',
    ended: {
      title: 'Questo link non funziona',
      body: 'Non è più attivo o non è stato copiato per intero. Chiedine uno nuovo al mittente.',
    },
    busy: {
      title: 'Troppe richieste',
      body: 'Riprova tra {{attemptWindowMinutes}} minuti.',
    },
    failed: {
      title: 'Impossibile mostrare',
      body: 'Riapri il link così come l’hai ricevuto. Se non basta, avvisa il mittente.',
    },
  },
  captioned: 'Copia con didascalia. Lo SHA-256 è quello dell’originale.',
  title: 'Rapporto di prova della pulizia',
  page: 'Pagina {{page}} di {{pages}}',
  allIntact:
    'Alla creazione di questo rapporto la firma era valida e ogni file sigillato era integro.',
  issuer: {
    by: 'Emesso da',
    name: '{{workspace}}, con {{product}}',
    key: 'Chiave pubblica',
  },
  contents: {
    title: 'Indice',
    page: 'pag. {{page}}',
  },
  replacedPhotos: 'Foto sostituite o non usate',
  check: {
    title: 'Come leggere e verificare questo rapporto',
    pairs:
      'Questo rapporto riguarda la pulizia tra due soggiorni. Per ogni voce, il riferimento mostra come deve apparire e la foto della pulizia come è stata lasciata.',
    times:
      'L’ora dello scatto viene dal dispositivo che ha scattato la foto; quella di caricamento dal server.',
    originals:
      'Le foto qui sono copie ridotte. Il codice di ciascuna è l’impronta SHA-256 dell’originale. Chiedi al mittente lo ZIP delle prove: contiene gli originali e spiega come verificarli con strumenti comuni.',
    about: 'Su questo rapporto',
    copies: 'Le immagini sono copie ridotte, e il mittente può fornire gli originali.',
    limits:
      'Un sigillo è la firma del server di chi emette il rapporto, senza terzi. Mostra che foto e orari sono invariati dall’approvazione. Riguarda i file, non le circostanze dello scatto.',
    undrawable: '□ sostituisce un carattere che il font di questo rapporto non può mostrare.',
    made: 'Rapporto creato',
    turnover: 'ID della pulizia',
    manifest: 'Dati sigillati (SHA-256)',
    key: 'Chiave del server (SHA-256)',
  },
  statement: {
    host: 'Dichiarazione dell’host, esterna ai dati registrati',
    member: 'Dichiarazione di {{name}}, esterna ai dati registrati',
    address: '{{address}} (dichiarazione dell’host: indirizzo attuale)',
    reservation: 'Prenotazione',
    checkIn: 'Check-in',
    cost: 'Costo',
  },
  short: {
    title: 'Rapporto di pulizia',
    cleaned: 'Questo alloggio è stato pulito da {{names}}.',
    finished: 'Il lavoro è finito il {{time}}.',
    started: 'La pulizia a cura di {{names}} è iniziata il {{time}} e non è finita.',
    notStarted: 'La pulizia non è iniziata.',
    beforeCheckIn: 'Cioè {{span}} prima del check-in dichiarato.',
    afterCheckIn: 'Cioè {{span}} dopo il check-in dichiarato.',
    approved: '{{name}} lo ha approvato il {{time}}.',
    fixesRequested: '{{name}} ha chiesto correzioni il {{time}}.',
    cancelled: 'È stata annullata il {{time}}.',
    someRooms: 'Questo rapporto mostra {{shown}} di {{total}} stanze.',
    otherRooms: 'Omesse: {{names}}.',
    otherFlags: 'Voci segnalate o con un problema in quelle stanze: {{total}}.',
    results:
      'Seguono le foto della pulizia. Gli orari sono quelli dell’alloggio ({{timezone}}, {{offset}}).',
    note: 'Avviso {{number}}',
    flaggedIn: 'Segnalato al giro {{round}}',
    withoutPhoto: 'Voci senza foto',
    leftOut:
      'Questo rapporto breve omette le foto di riferimento e la cronologia. Sono nel rapporto completo.',
    otherPhotos:
      'Altre foto omesse (altre stanze, stato all’arrivo, aggiuntive, sostituite o di problemi): {{total}}.',
  },
  damage: {
    title: 'Rapporto danni',
    reported: '{{name}} lo ha segnalato il {{time}}.',
    earlier: 'La foto «prima» è stata scattata {{span}} prima.',
    approved: '{{name}} ha approvato quella pulizia il {{time}}.',
    before: 'Prima',
    after: 'Dopo',
    chosen: 'Scelta dall’host',
    noBefore: 'Questo rapporto non ha una foto precedente.',
    words: 'Nota del problema segnalato da {{name}}',
    itemNote: 'Nota di chi ha pulito su questa voce',
    partly: 'Sigillato in parte',
    seals:
      'Ogni foto indica se è sigillata. Foto e orari di una pulizia sono sigillati all’approvazione, e ogni modifica successiva è rilevabile.',
    textAtSeal:
      'Titolo e nota del problema sono quelli del momento dell’approvazione e fanno parte del sigillo.',
    textToday:
      'Titolo e nota del problema non sono sigillati: il team può modificarli e compaiono come sono oggi.',
    hashes: 'Il codice sotto ogni immagine è l’impronta SHA-256 dell’originale.',
    removed: 'Foto rimosse dal problema, qui omesse: {{total}}.',
  },
  readme: {
    report: 'Da leggere per primo: il riepilogo, le foto con gli orari e la cronologia.',
    photos: 'Le foto originali, byte per byte.',
    manifest: 'Ogni voce, evento e foto, con gli orari in UTC e lo SHA-256.',
    seal: 'Il sigillo: la firma di manifest.json apposta dal server all’approvazione.',
    sealKey: 'La chiave precedente del server, con cui è stato apposto il sigillo.',
    sums: 'Le impronte degli altri file, firmate alla creazione di questo ZIP.',
    leftOut:
      'Queste foto sono cambiate o mancano sul server. Sono escluse, quindi la verifica le segnalerà:',
    commands:
      'Per verificare i file, esegui questi comandi in questa cartella. Devono riuscire tutti, e un file non elencato in SHA256SUMS non fa parte delle prove.',
    key: 'Per confermare chi ha firmato, confronta public-key.pem con la chiave pubblicata su {{keyUrl}}',
  },
};
