export default {
  link: {
    title: 'Provas da limpeza',
    intact:
      'Verificado ao abrir esta página: a assinatura é válida e todos os arquivos selados estão intactos.',
    details: 'Todos os horários e números',
    download: 'Baixar original',
    about: 'Sobre esta página',
    leftOut:
      'Ela mostra como um imóvel foi limpo entre duas estadias. Não inclui notas escritas, instruções, problemas nem fotos de referência ou substituídas. Quem enviou o link pode fornecer o relatório completo.',
    times: 'O horário da foto vem do aparelho que a tirou; o de envio vem do servidor.',
    originals:
      'Cada download é o arquivo original, e o código sob a foto é a sua impressão digital SHA-256.',
    seal: 'O selo e esta verificação são feitos pelo servidor do emissor e cobrem alterações desde a aprovação. Para verificá-los de forma independente, peça o ZIP de provas a quem enviou o link.',
    checkedAt: 'Verificado',
    endsAt: 'O link expira',
    ended: {
      title: 'Este link não funciona',
      body: 'Ele foi encerrado ou não foi copiado por inteiro. Peça um novo a quem o enviou.',
    },
    busy: {
      title: 'Muitas solicitações',
      body: 'Tente de novo em {{attemptWindowMinutes}} minutos.',
    },
    failed: {
      title: 'Não é possível mostrar',
      body: 'Abra o link de novo, como o recebeu. Se não resolver, avise quem o enviou.',
    },
  },
  captioned: 'Cópia com legenda. O SHA-256 é o do original.',
  title: 'Relatório de provas da limpeza',
  page: 'Página {{page}} de {{pages}}',
  allIntact:
    'Quando este relatório foi criado, a assinatura era válida e todos os arquivos selados estavam intactos.',
  issuer: {
    by: 'Emitido por',
    name: '{{workspace}}, com {{product}}',
    key: 'Chave pública',
  },
  contents: {
    title: 'Conteúdo',
    page: 'pág. {{page}}',
  },
  replacedPhotos: 'Fotos substituídas ou não usadas',
  check: {
    title: 'Como ler e verificar este relatório',
    pairs:
      'Este relatório trata da limpeza entre duas estadias. Em cada item, a referência mostra como deve ficar, e a foto da limpeza, como ficou.',
    times: 'O horário da foto vem do aparelho que a tirou; o de envio vem do servidor.',
    originals:
      'As fotos aqui são cópias reduzidas. O código de cada uma é a impressão digital SHA-256 do original. Peça ao remetente o ZIP de provas: ele contém os originais e explica como verificá-los com ferramentas comuns.',
    about: 'Sobre este relatório',
    copies: 'As imagens são cópias reduzidas, e o remetente pode fornecer os originais.',
    limits:
      'Um selo é a assinatura do servidor do emissor, sem terceiros. Ele mostra que as fotos e os horários não mudaram desde a aprovação. Abrange os arquivos, não as circunstâncias em que foram feitos.',
    undrawable: '□ substitui um caractere que a fonte deste relatório não consegue exibir.',
    made: 'Relatório criado',
    turnover: 'ID da limpeza',
    manifest: 'Registro selado (SHA-256)',
    key: 'Chave do servidor (SHA-256)',
  },
  statement: {
    host: 'Declaração do anfitrião, fora do registro',
    member: 'Declaração de {{name}}, fora do registro',
    address: '{{address}} (declaração do anfitrião: endereço atual)',
    reservation: 'Reserva',
    checkIn: 'Check-in',
    cost: 'Custo',
  },
  short: {
    title: 'Relatório de limpeza',
    cleaned: 'Este imóvel foi limpo por {{names}}.',
    finished: 'O trabalho terminou em {{time}}.',
    started: 'A limpeza por {{names}} começou em {{time}} e não foi concluída.',
    notStarted: 'A limpeza não começou.',
    beforeCheckIn: 'Isso foi {{span}} antes do check-in declarado.',
    afterCheckIn: 'Isso foi {{span}} depois do check-in declarado.',
    approved: '{{name}} o aprovou em {{time}}.',
    fixesRequested: '{{name}} pediu correções em {{time}}.',
    cancelled: 'Ela foi cancelada em {{time}}.',
    someRooms: 'Este relatório mostra {{shown}} de {{total}} cômodos.',
    otherRooms: 'Omitidos: {{names}}.',
    otherFlags: 'Itens sinalizados ou com problema neles: {{total}}.',
    results: 'Seguem as fotos da limpeza. Os horários são os do imóvel ({{timezone}}, {{offset}}).',
    note: 'Aviso {{number}}',
    flaggedIn: 'Sinalizado na rodada {{round}}',
    withoutPhoto: 'Itens sem foto',
    leftOut:
      'Este relatório curto omite as fotos de referência e a linha do tempo. Elas estão no relatório completo.',
    otherPhotos:
      'Outras fotos omitidas (outros cômodos, estado na chegada, extras, substituídas ou de problemas): {{total}}.',
  },
  damage: {
    title: 'Relatório de danos',
    reported: '{{name}} relatou isto em {{time}}.',
    earlier: 'A foto de “antes” foi tirada {{span}} antes.',
    approved: '{{name}} aprovou essa limpeza em {{time}}.',
    before: 'Antes',
    after: 'Depois',
    chosen: 'Escolhida pelo anfitrião',
    noBefore: 'Este relatório não tem uma foto anterior.',
    words: 'Nota do problema relatado por {{name}}',
    itemNote: 'Nota de quem limpou sobre este item',
    partly: 'Selado em parte',
    seals:
      'Cada foto indica se está selada. As fotos e os horários de uma limpeza são selados na aprovação, e qualquer alteração posterior pode ser detectada.',
    textAtSeal:
      'O título e a nota do problema são os do momento da aprovação e fazem parte do selo.',
    textToday:
      'O título e a nota do problema não estão selados: a equipe pode editá-los, e aparecem como estão hoje.',
    hashes: 'O código sob cada imagem é a impressão digital SHA-256 do original.',
    removed: 'Fotos removidas do problema, aqui omitidas: {{total}}.',
  },
  readme: {
    report: 'Leia primeiro: o resumo, as fotos com seus horários e a linha do tempo.',
    photos: 'As fotos originais, byte a byte.',
    manifest: 'Cada item, evento e foto, com seus horários em UTC e seu SHA-256.',
    seal: 'O selo: a assinatura de manifest.json feita pelo servidor na aprovação.',
    sealKey: 'A chave anterior do servidor, com a qual o selo foi feito.',
    sums: 'As impressões digitais dos demais arquivos, assinadas ao criar este ZIP.',
    leftOut:
      'Estas fotos mudaram ou estão ausentes no servidor. Elas ficaram de fora, então a verificação vai apontá-las:',
    commands:
      'Para verificar os arquivos, execute estes comandos nesta pasta. Todos devem dar certo, e um arquivo que não conste em SHA256SUMS não faz parte das provas.',
    key: 'Para confirmar quem assinou, compare public-key.pem com a chave publicada em {{keyUrl}}',
  },
};
