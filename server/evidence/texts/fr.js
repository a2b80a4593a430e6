export default {
  title: 'Rapport de preuves du ménage',
  page: 'Page {{page}} sur {{pages}}',
  due: 'Échéance',
  started: 'Début',
  firstPhoto: 'Première photo',
  lastPhoto: 'Dernière photo',
  finished: 'Fin',
  approved: 'Approuvé',
  cancelled: 'Annulé',
  allIntact:
    'À la création de ce rapport, la signature était valide et chaque photo correspondait au sceau.',
  damaged: {
    changed: 'Le fichier conservé a changé depuis son envoi ; il n’est donc pas affiché.',
    missing: 'Le fichier est introuvable sur le serveur.',
  },
  undecodable:
    'Ce fichier est intact mais n’a pas pu être affiché. Il figure dans le ZIP de preuves.',
  remarks: {
    title: 'À savoir',
    changed: 'Photos conservées qui ont changé et ne sont pas affichées : {{total}}',
    missing: 'Photos conservées qui manquent : {{total}}',
    rounds: 'Des corrections ont été demandées ; le travail a pris {{total}} passages.',
    pending: 'Éléments non faits : {{total}}',
    replaced: 'Photos remplacées, présentées après la liste : {{total}}',
    neverArrived: 'Photos prises mais jamais reçues : {{total}}',
    capturedOffline:
      'Photos prises hors ligne, c’est-à-dire envoyées plus de 24 heures après : {{total}}',
    noted: 'Photos accompagnées d’une note sur leur heure ou leur fichier : {{total}}',
    issues: 'Problèmes liés à ce ménage : {{total}}',
    later: 'Photos reçues après le sceau, présentées à part : {{total}}',
  },
  contents: {
    title: 'Sommaire',
    page: 'page {{page}}',
  },
  replacedPhotos: 'Photos remplacées et passages précédents',
  issues: {
    title: 'Problèmes',
    body: 'Les titres, notes et états sont ceux d’aujourd’hui. Le sceau ne couvre que les photos.',
    open: 'Ouvert',
    in_progress: 'En cours',
    resolved: 'Résolu',
  },
  check: {
    title: 'Comment lire et vérifier ce rapport',
    pairs:
      'Ce rapport porte sur le ménage entre deux séjours. Pour chaque élément, la référence montre l’état attendu, et la photo du ménage l’état obtenu.',
    times:
      'L’heure de prise vient de l’appareil qui a pris la photo ; l’heure d’envoi vient du serveur.',
    originals:
      'Les photos de ce rapport sont des copies réduites. Le code de chacune est l’empreinte SHA-256 de l’original. Demandez le ZIP de preuves à l’expéditeur : il contient les originaux et explique comment les vérifier avec des outils courants.',
    limits:
      'Un sceau montre que rien n’a changé depuis l’approbation. Il ne prouve ni l’absence de mise en scène, ni l’honnêteté du détenteur de la clé du serveur.',
    undrawable: '□ remplace un caractère que la police de ce rapport ne peut pas afficher.',
    made: 'Rapport créé',
    turnover: 'Id. du ménage',
    manifest: 'Dossier scellé (SHA-256)',
    key: 'Clé du serveur (SHA-256)',
  },
  readme: {
    report: 'À lire en premier : le résumé, les photos avec leurs heures et la chronologie.',
    photos: 'Les photos originales, octet pour octet.',
    manifest: 'Chaque élément, événement et photo, avec ses heures en UTC et son SHA-256.',
    seal: 'Le sceau : la signature de manifest.json par le serveur, lors de l’approbation.',
    sealKey: 'L’ancienne clé du serveur, avec laquelle le sceau a été apposé.',
    sums: 'Les empreintes des autres fichiers, signées à la création de ce ZIP.',
    leftOut:
      'Ces photos ont changé ou manquent sur le serveur. Elles sont omises ; la vérification les signalera :',
    commands:
      'Pour vérifier les fichiers, lancez ces commandes dans ce dossier. Chacune doit réussir, et un fichier absent de SHA256SUMS ne fait pas partie des preuves.',
    key: 'Une clé contenue dans un ZIP ne prouve pas qui a signé. Comparez public-key.pem à la clé que le serveur publie sous /evidence-key.',
  },
};
