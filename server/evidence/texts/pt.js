export default {
  title: 'Relatório de provas da limpeza',
  page: 'Página {{page}} de {{pages}}',
  due: 'Prazo',
  started: 'Início',
  firstPhoto: 'Primeira foto',
  lastPhoto: 'Última foto',
  finished: 'Fim',
  approved: 'Aprovada',
  cancelled: 'Cancelada',
  allIntact:
    'Quando este relatório foi criado, a assinatura era válida e todas as fotos correspondiam ao selo.',
  damaged: {
    changed: 'O arquivo guardado mudou desde o envio, por isso não é mostrado.',
    missing: 'O arquivo guardado não está no servidor.',
  },
  undecodable: 'Este arquivo está intacto, mas não pôde ser exibido. Ele está no ZIP de provas.',
  remarks: {
    title: 'Vale saber',
    changed: 'Fotos guardadas que mudaram e não são mostradas: {{total}}',
    missing: 'Fotos guardadas que estão ausentes: {{total}}',
    rounds: 'Foram pedidas correções, por isso o trabalho levou {{total}} rodadas.',
    pending: 'Itens não feitos: {{total}}',
    replaced: 'Fotos substituídas, mostradas após a lista: {{total}}',
    neverArrived: 'Fotos tiradas que nunca chegaram: {{total}}',
    capturedOffline: 'Fotos tiradas offline, ou seja, enviadas mais de 24 horas depois: {{total}}',
    noted: 'Fotos com uma nota sobre o horário ou o arquivo: {{total}}',
    issues: 'Problemas ligados a esta limpeza: {{total}}',
    later: 'Fotos que chegaram depois do selo, mostradas à parte: {{total}}',
  },
  contents: {
    title: 'Conteúdo',
    page: 'pág. {{page}}',
  },
  replacedPhotos: 'Fotos substituídas e rodadas anteriores',
  issues: {
    title: 'Problemas',
    body: 'Títulos, notas e estados são os de hoje. O selo cobre apenas as fotos.',
    open: 'Aberto',
    in_progress: 'Em andamento',
    resolved: 'Resolvido',
  },
  check: {
    title: 'Como ler e verificar este relatório',
    pairs:
      'Este relatório trata da limpeza entre duas estadias. Em cada item, a referência mostra como deve ficar, e a foto da limpeza, como ficou.',
    times: 'O horário da foto vem do aparelho que a tirou; o de envio vem do servidor.',
    originals:
      'As fotos aqui são cópias reduzidas. O código de cada uma é a impressão digital SHA-256 do original. Peça ao remetente o ZIP de provas: ele contém os originais e explica como verificá-los com ferramentas comuns.',
    limits:
      'Um selo mostra que nada mudou desde a aprovação. Ele não prova que uma cena não foi montada, nem que quem detém a chave do servidor é honesto.',
    undrawable: '□ substitui um caractere que a fonte deste relatório não consegue exibir.',
    made: 'Relatório criado',
    turnover: 'ID da limpeza',
    manifest: 'Registro selado (SHA-256)',
    key: 'Chave do servidor (SHA-256)',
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
    key: 'Uma chave dentro de um ZIP não prova quem assinou. Compare public-key.pem com a chave que o servidor publica em /evidence-key.',
  },
};
