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
