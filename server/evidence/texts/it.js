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
    limits:
      'Un sigillo dimostra che nulla è cambiato dall’approvazione. Non dimostra che una scena non sia stata allestita, né che chi detiene la chiave del server sia onesto.',
    undrawable: '□ sostituisce un carattere che il font di questo rapporto non può mostrare.',
    made: 'Rapporto creato',
    turnover: 'ID della pulizia',
    manifest: 'Dati sigillati (SHA-256)',
    key: 'Chiave del server (SHA-256)',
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
    key: 'Una chiave dentro uno ZIP non dimostra chi ha firmato. Confronta public-key.pem con la chiave che il server pubblica in /evidence-key.',
  },
};
