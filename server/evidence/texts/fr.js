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
