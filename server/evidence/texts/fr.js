export default {
  link: {
    title: 'Preuves du ménage',
    intact:
      'Vérifié à l’ouverture de cette page : la signature est valide et tous les fichiers scellés sont intacts.',
    details: 'Toutes les heures et les chiffres',
    download: 'Télécharger l’original',
    about: 'À propos de cette page',
    leftOut:
      'Elle montre comment un logement a été nettoyé entre deux séjours. Les notes écrites, les consignes, les problèmes et les photos de référence ou remplacées n’y figurent pas. L’expéditeur peut fournir le rapport complet.',
    times:
      'L’heure de prise vient de l’appareil qui a pris la photo, et l’heure d’envoi du serveur.',
    originals:
      'Chaque téléchargement est le fichier original, et le code sous une photo est son empreinte SHA-256.',
    seal: 'Le sceau et cette vérification viennent du serveur de l’émetteur et portent sur les changements depuis l’approbation. Pour les vérifier vous-même, demandez le ZIP de preuves à l’expéditeur.',
    checkedAt: 'Vérifié',
    endsAt: 'Fin du lien',
    ended: {
      title: 'Ce lien ne fonctionne pas',
      body: 'Il a pris fin ou n’a pas été copié en entier. Demandez-en un nouveau à l’expéditeur.',
    },
    busy: {
      title: 'Trop de demandes',
      body: 'Réessayez dans {{attemptWindowMinutes}} minutes.',
    },
    failed: {
      title: 'Affichage impossible',
      body: 'Rouvrez le lien tel que vous l’avez reçu. Si cela ne suffit pas, prévenez l’expéditeur.',
    },
  },
  captioned: 'Copie légendée. Le SHA-256 est celui de l’original.',
  title: 'Rapport de preuves du ménage',
  page: 'Page {{page}} sur {{pages}}',
  allIntact:
    'À la création de ce rapport, la signature était valide et chaque fichier scellé était intact.',
  issuer: {
    by: 'Émis par',
    name: '{{workspace}}, avec {{product}}',
    key: 'Clé publique',
  },
  contents: {
    title: 'Sommaire',
    page: 'page {{page}}',
  },
  replacedPhotos: 'Photos remplacées ou non retenues',
  check: {
    title: 'Comment lire et vérifier ce rapport',
    pairs:
      'Ce rapport porte sur le ménage entre deux séjours. Pour chaque élément, la référence montre l’état attendu, et la photo du ménage l’état obtenu.',
    times:
      'L’heure de prise vient de l’appareil qui a pris la photo ; l’heure d’envoi vient du serveur.',
    originals:
      'Les photos de ce rapport sont des copies réduites. Le code de chacune est l’empreinte SHA-256 de l’original. Demandez le ZIP de preuves à l’expéditeur : il contient les originaux et explique comment les vérifier avec des outils courants.',
    about: 'À propos de ce rapport',
    copies: 'Les images sont des copies réduites, et l’expéditeur peut fournir les originaux.',
    limits:
      'Un sceau est la signature du serveur de l’émetteur, sans tiers. Il montre que les photos et les heures sont inchangées depuis l’approbation. Il porte sur les fichiers, non sur les circonstances de la prise de vue.',
    undrawable: '□ remplace un caractère que la police de ce rapport ne peut pas afficher.',
    made: 'Rapport créé',
    turnover: 'Id. du ménage',
    manifest: 'Dossier scellé (SHA-256)',
    key: 'Clé du serveur (SHA-256)',
  },
  statement: {
    host: 'Déclaration de l’hôte, hors dossier',
    member: 'Déclaration de {{name}}, hors dossier',
    address: '{{address}} (déclaration de l’hôte : adresse actuelle)',
    reservation: 'Réservation',
    checkIn: 'Arrivée',
    cost: 'Coût',
  },
  short: {
    title: 'Rapport de ménage',
    cleaned: 'Ce logement a été nettoyé par {{names}}.',
    finished: 'Le ménage s’est terminé le {{time}}.',
    started: 'Le ménage par {{names}} a commencé le {{time}} et n’est pas terminé.',
    notStarted: 'Le ménage n’a pas commencé.',
    beforeCheckIn: 'C’était {{span}} avant l’arrivée déclarée.',
    afterCheckIn: 'C’était {{span}} après l’arrivée déclarée.',
    approved: '{{name}} l’a approuvé le {{time}}.',
    fixesRequested: '{{name}} a demandé des corrections le {{time}}.',
    cancelled: 'Il a été annulé le {{time}}.',
    someRooms: 'Ce rapport montre {{shown}} des {{total}} pièces.',
    otherRooms: 'Sont omises : {{names}}.',
    otherFlags: 'Éléments signalés ou avec un problème dans ces pièces : {{total}}.',
    results:
      'Voici les photos du ménage. Les heures sont celles du logement ({{timezone}}, {{offset}}).',
    note: 'Remarque {{number}}',
    flaggedIn: 'Signalé au passage {{round}}',
    withoutPhoto: 'Éléments sans photo',
    leftOut:
      'Ce rapport court omet les photos de référence et la chronologie. Elles figurent dans le rapport complet.',
    otherPhotos:
      'Autres photos omises (autres pièces, état à l’arrivée, supplémentaires, remplacées ou de problèmes) : {{total}}.',
  },
  damage: {
    title: 'Rapport de dommages',
    reported: '{{name}} l’a signalé le {{time}}.',
    earlier: 'La photo « avant » a été prise {{span}} plus tôt.',
    approved: '{{name}} a approuvé ce ménage le {{time}}.',
    before: 'Avant',
    after: 'Après',
    chosen: 'Choisie par l’hôte',
    noBefore: 'Ce rapport n’a pas de photo antérieure.',
    words: 'Note du problème signalé par {{name}}',
    itemNote: 'Note de l’agent de ménage sur cet élément',
    partly: 'Partiellement scellé',
    seals:
      'Chaque photo indique si elle est scellée. Les photos et heures d’un ménage sont scellées à son approbation, et toute modification ultérieure est détectable.',
    textAtSeal:
      'Le titre et la note du problème sont ceux du moment de l’approbation et font partie du sceau.',
    textToday:
      'Le titre et la note du problème ne sont pas scellés : l’équipe peut les modifier, et ils figurent dans leur état actuel.',
    hashes: 'Le code sous chaque image est l’empreinte SHA-256 de l’original.',
    removed: 'Photos retirées du problème, et omises ici : {{total}}.',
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
    key: 'Pour confirmer qui a signé, comparez public-key.pem à la clé publiée sur {{keyUrl}}',
  },
};
