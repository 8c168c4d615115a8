import type { Direction } from '../domain/board/projection';
import type { ItemKind, StepType } from '../types/library';
import { phrases } from './translate';

export const boardWords = phrases({
  title: { en: 'Tactical board', es: 'Pizarra táctica', pt: 'Quadro tático' },
  court: {
    en: 'Court, step {{number}} of {{total}}',
    es: 'Pista, paso {{number}} de {{total}}',
    pt: 'Campo, passo {{number}} de {{total}}',
  },
  tools: { en: 'Tools', es: 'Herramientas', pt: 'Ferramentas' },
  move: { en: 'Move', es: 'Mover', pt: 'Mover' },
  draw: { en: 'Draw path', es: 'Trazar', pt: 'Traçar' },
  addPerson: { en: 'Add player', es: 'Añadir jugador', pt: 'Adicionar jogador' },
  addBall: { en: 'Add ball', es: 'Añadir bola', pt: 'Adicionar bola' },
  feedBall: { en: 'Feed ball', es: 'Lanzar bola', pt: 'Lançar bola' },
  addCone: { en: 'Add cone', es: 'Añadir cono', pt: 'Adicionar cone' },
  addBasket: { en: 'Add basket', es: 'Añadir canasto', pt: 'Adicionar cesto' },
  home: { en: 'White team', es: 'Equipo blanco', pt: 'Equipa branca' },
  away: { en: 'Orange team', es: 'Equipo naranja', pt: 'Equipa laranja' },
  order: { en: 'Order', es: 'Orden', pt: 'Ordem' },
  orderHint: {
    en: 'Lower numbers go first. Equal numbers move together.',
    es: 'Los números más bajos van primero. Los iguales se mueven a la vez.',
    pt: 'Os números mais baixos vão primeiro. Os iguais movem-se ao mesmo tempo.',
  },
  noPaths: {
    en: 'This step has no paths yet. Draw one first.',
    es: 'Este paso aún no tiene trayectorias. Traza una primero.',
    pt: 'Este passo ainda não tem trajetórias. Traça uma primeiro.',
  },
  magnet: { en: 'Magnet', es: 'Imán', pt: 'Íman' },
  redo: { en: 'Redo', es: 'Rehacer', pt: 'Refazer' },
  options: { en: 'Board options', es: 'Opciones de la pizarra', pt: 'Opções do quadro' },
  mirror: { en: 'Mirror left and right', es: 'Reflejar izquierda y derecha', pt: 'Espelhar esquerda e direita' },
  type: { en: 'Type', es: 'Tipo', pt: 'Tipo' },
  step: { en: 'Step {{number}}', es: 'Paso {{number}}', pt: 'Passo {{number}}' },
  steps: { en: 'Steps', es: 'Pasos', pt: 'Passos' },
  addStep: { en: 'Add step', es: 'Añadir paso', pt: 'Adicionar passo' },
  arrangeSteps: { en: 'Arrange steps', es: 'Organizar pasos', pt: 'Organizar passos' },
  closeSteps: { en: 'Close the list of steps', es: 'Cerrar la lista de pasos', pt: 'Fechar a lista de passos' },
  duplicateStep: {
    en: 'Duplicate step {{number}}',
    es: 'Duplicar el paso {{number}}',
    pt: 'Duplicar o passo {{number}}',
  },
  deleteStep: { en: 'Delete step {{number}}', es: 'Eliminar el paso {{number}}', pt: 'Eliminar o passo {{number}}' },
  caption: { en: 'Caption', es: 'Indicación', pt: 'Legenda' },
  captionPrompt: { en: 'What happens in this step?', es: '¿Qué pasa en este paso?', pt: 'O que acontece neste passo?' },
  play: { en: 'Play', es: 'Reproducir', pt: 'Reproduzir' },
  pause: { en: 'Pause', es: 'Pausa', pt: 'Pausa' },
  previousStep: { en: 'Previous step', es: 'Paso anterior', pt: 'Passo anterior' },
  nextStep: { en: 'Next step', es: 'Paso siguiente', pt: 'Passo seguinte' },
  position: { en: 'Playback position', es: 'Punto de la reproducción', pt: 'Ponto da reprodução' },
  speed: { en: 'Speed', es: 'Velocidad', pt: 'Velocidade' },
  loop: { en: 'Loop', es: 'Repetir', pt: 'Repetir' },
  fullScreen: { en: 'Full screen', es: 'Pantalla completa', pt: 'Ecrã inteiro' },
  pathOf: {
    en: '{{name}}, path {{number}}',
    es: '{{name}}, trayectoria {{number}}',
    pt: '{{name}}, trajetória {{number}}',
  },
  place: {
    en: '{{x}} m across, {{y}} m along',
    es: '{{x}} m a lo ancho, {{y}} m a lo largo',
    pt: '{{x}} m na largura, {{y}} m no comprimento',
  },
  addPath: { en: 'Add path', es: 'Añadir trayectoria', pt: 'Adicionar trajetória' },
  lob: { en: 'Lob', es: 'Globo', pt: 'Balão' },
  deselect: { en: 'Deselect', es: 'Deseleccionar', pt: 'Desmarcar' },
});

export const boardHints = phrases({
  move: {
    en: 'Drag anything. Tap a path to adjust it.',
    es: 'Arrastra lo que quieras. Toca un trazo para ajustarlo.',
    pt: 'Arrasta o que quiseres. Toca num traço para o ajustar.',
  },
  game: {
    en: 'Draw from a player, a ball or the end of a path.',
    es: 'Traza desde un jugador, una bola o una flecha.',
    pt: 'Traça a partir de um jogador, uma bola ou uma seta.',
  },
  basket: {
    en: 'Draw from the basket to feed ball after ball.',
    es: 'Traza desde el canasto para lanzar bola tras bola.',
    pt: 'Traça a partir do cesto para lançar bola após bola.',
  },
  playing: {
    en: 'Tap the court to edit this step.',
    es: 'Toca la pista para editar este paso.',
    pt: 'Toca no campo para editar este passo.',
  },
});

export const boardLimitWords = phrases({
  steps: {
    en: 'A board holds {{limit}} steps. Delete one, or go on in another exercise.',
    es: 'En una pizarra caben {{limit}} pasos. Elimina uno o sigue en otro ejercicio.',
    pt: 'Num quadro cabem {{limit}} passos. Elimina um ou continua noutro exercício.',
  },
  items: {
    en: 'A step holds {{limit}} items. Remove one to add another.',
    es: 'En un paso caben {{limit}} elementos. Quita uno para añadir otro.',
    pt: 'Num passo cabem {{limit}} elementos. Remove um para adicionar outro.',
  },
  paths: {
    en: 'A step holds {{limit}} paths. Go on in a new step.',
    es: 'En un paso caben {{limit}} trayectorias. Sigue en un paso nuevo.',
    pt: 'Num passo cabem {{limit}} trajetórias. Continua num novo passo.',
  },
});

export const stepTypeNames = phrases<StepType>({
  game: { en: 'Game situation', es: 'Situación de juego', pt: 'Situação de jogo' },
  basket: { en: 'Basket drill', es: 'Con canasto', pt: 'Com cesto' },
});

export const itemNames = phrases<ItemKind>({
  home: { en: 'Player', es: 'Jugador', pt: 'Jogador' },
  away: { en: 'Rival', es: 'Rival', pt: 'Adversário' },
  coach: { en: 'Coach', es: 'Entrenador', pt: 'Treinador' },
  ball: { en: 'Ball', es: 'Bola', pt: 'Bola' },
  cone: { en: 'Cone', es: 'Cono', pt: 'Cone' },
  basket: { en: 'Basket', es: 'Canasto', pt: 'Cesto' },
});

export const nudgeNames = phrases<Direction>({
  left: { en: 'Move left', es: 'Mover a la izquierda', pt: 'Mover para a esquerda' },
  up: { en: 'Move up', es: 'Mover arriba', pt: 'Mover para cima' },
  down: { en: 'Move down', es: 'Mover abajo', pt: 'Mover para baixo' },
  right: { en: 'Move right', es: 'Mover a la derecha', pt: 'Mover para a direita' },
});
