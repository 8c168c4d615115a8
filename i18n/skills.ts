import { phrases } from './translate';

export const skillWords = phrases({
  title: { en: 'Skills', es: 'Habilidades', pt: 'Competências' },
  hint: {
    en: 'Hold a handle and drag to reorder. A skill that is switched off is not rated, and stays in history and charts.',
    es: 'Mantén pulsado y arrastra para ordenar. Una habilidad desactivada no se puntúa, pero sigue en el historial y los gráficos.',
    pt: 'Mantém premido e arrasta para ordenar. Uma competência desligada não é avaliada, mas fica no histórico e nos gráficos.',
  },
  add: { en: 'Add skill', es: 'Añadir habilidad', pt: 'Adicionar competência' },
  edit: { en: 'Edit skill', es: 'Editar habilidad', pt: 'Editar competência' },
  editNamed: { en: 'Edit {{name}}', es: 'Editar {{name}}', pt: 'Editar {{name}}' },
  emptyTitle: { en: 'No skills to rate', es: 'No hay habilidades que puntuar', pt: 'Não há competências para avaliar' },
  emptyBody: {
    en: 'Add what you look for in a player, such as serve or positioning.',
    es: 'Añade lo que observas en un jugador, como el saque o la colocación.',
    pt: 'Adiciona o que observas num jogador, como o serviço ou o posicionamento.',
  },
  nameTaken: {
    en: 'You already have a skill with this name.',
    es: 'Ya tienes una habilidad con este nombre.',
    pt: 'Já tens uma competência com este nome.',
  },
  tooMany: {
    en: 'You have {{limit}} skills, which is the most. Rename one instead.',
    es: 'Tienes {{limit}} habilidades, que es el máximo. Puedes cambiar el nombre de una.',
    pt: 'Tens {{limit}} competências, que é o máximo. Podes mudar o nome de uma.',
  },
});

export const starterSkills = phrases({
  forehand: { en: 'Forehand', es: 'Derecha', pt: 'Direita' },
  backhand: { en: 'Backhand', es: 'Revés', pt: 'Esquerda' },
  serve: { en: 'Serve', es: 'Saque', pt: 'Serviço' },
  volley: { en: 'Volley', es: 'Volea', pt: 'Vólei' },
  lob: { en: 'Lob', es: 'Globo', pt: 'Balão' },
  bandeja: { en: 'Bandeja', es: 'Bandeja', pt: 'Bandeja' },
  smash: { en: 'Smash', es: 'Remate', pt: 'Smash' },
  wall: { en: 'Off the wall', es: 'Salida de pared', pt: 'Saída de vidro' },
});
