import type { Phrase } from '../../types/basics';
import { feed, high, run, shot, type Drill } from './script';

const NEXT_PLAYER: Phrase = {
  en: 'A goes round to the back of the queue, and B steps in.',
  es: 'A vuelve al final de la fila y entra B.',
  pt: 'A volta para o fim da fila e entra B.',
};

/** The coach feeds ball after ball to a queue. */
export const basketDrills: Drill[] = [
  {
    key: 'groundstrokes',
    type: 'basket',
    difficulty: 1,
    name: { en: 'Forehand and backhand', es: 'Derecha y revés', pt: 'Direita e esquerda' },
    description: {
      en: 'Two balls each, after the bounce. Take the racket back early, keep the swing short and finish towards the cone.',
      es: 'Dos bolas cada uno, tras el bote. Prepara pronto, haz un gesto corto y termina hacia el cono.',
      pt: 'Duas bolas cada um, depois do ressalto. Prepara cedo, faz um gesto curto e termina na direção do cone.',
    },
    setUp: [
      ['home', 5, 17.6],
      ['home', 1, 17.6],
      ['home', 1, 19],
      ['coach', 4.9, 5.6],
      ['basket', 5, 7],
      ['cone', 1.6, 2.2],
      ['cone', 8.4, 2.2],
    ],
    steps: [
      {
        caption: {
          en: 'Move across, set your feet, forehand down the line.',
          es: 'Desplázate, apoya los pies y derecha paralela.',
          pt: 'Desloca-te, apoia os pés e direita paralela.',
        },
        actions: [
          [feed([8, 16.8]), run('A', [7.2, 17.3])],
          [shot([8.3, 2.9]), run('A', [5.2, 18.2])],
        ],
      },
      {
        caption: {
          en: 'Turn the shoulders, and backhand to the other cone.',
          es: 'Gira los hombros y revés al otro cono.',
          pt: 'Roda os ombros e esquerda para o outro cone.',
        },
        actions: [[feed([2.6, 16.6]), run('A', [3.4, 17.1])], [shot([1.7, 2.9])]],
      },
      {
        caption: NEXT_PLAYER,
        actions: [[run('A', [2.8, 18.8], [1, 19]), run('B', [3, 16.2], [5, 17.6]), run('C', [1, 17.6])]],
      },
    ],
  },
  {
    key: 'volleys',
    type: 'basket',
    difficulty: 1,
    name: { en: 'Basket volleys', es: 'Voleas con canasto', pt: 'Vóleis com cesto' },
    description: {
      en: 'Three volleys each, a step closer every time. Racket up, no backswing, and step in with the opposite foot.',
      es: 'Tres voleas cada uno, cada vez un paso más cerca. Pala arriba, armado corto y paso con el pie contrario.',
      pt: 'Três vóleis cada um, sempre um passo mais perto. Raquete em cima, preparação curta e passo com o pé contrário.',
    },
    setUp: [
      ['home', 5, 15.2],
      ['home', 5, 17.6],
      ['home', 5, 19],
      ['coach', 5, 2],
      ['basket', 5, 3.4],
      ['cone', 1.2, 1.6],
      ['cone', 8.8, 1.6],
    ],
    steps: [
      {
        caption: {
          en: 'Forehand volley to one corner, backhand volley to the other.',
          es: 'Volea de derecha a un rincón y de revés al otro.',
          pt: 'Vólei de direita para um canto e de esquerda para o outro.',
        },
        actions: [
          [feed([7.2, 13.5]), run('A', [6.5, 14])],
          [shot([1.6, 2.3])],
          [feed([3.2, 12.5]), run('A', [3.9, 13])],
          [shot([8.4, 2.3])],
        ],
      },
      {
        caption: {
          en: 'The third floats. Close in and angle it at the mesh.',
          es: 'La tercera viene alta. Pégate a la red y busca la reja.',
          pt: 'A terceira vem alta. Cola-te à rede e procura a grade.',
        },
        actions: [[feed([6.3, 11.2]), run('A', [5.6, 11.7])], [shot([0, 6.6], [0.5, 6.2])]],
      },
      {
        caption: NEXT_PLAYER,
        actions: [[run('A', [8.6, 15], [7.6, 18.4], [5, 19]), run('B', [5, 15.2]), run('C', [5, 17.6])]],
      },
    ],
  },
  {
    key: 'side-glass',
    type: 'basket',
    difficulty: 3,
    name: { en: 'Off the side glass', es: 'Salida de pared lateral', pt: 'Saída de vidro lateral' },
    description: {
      en: 'Stay an arm and a racket away from the glass, and let the ball come to you. One low ball and one lob each. Mirror the board for the backhand side.',
      es: 'Quédate a un brazo y una pala del cristal y deja que la bola venga. Una bola baja y un globo cada uno. Refleja la pizarra para el lado del revés.',
      pt: 'Fica a um braço e uma raquete do vidro e deixa a bola vir. Uma bola baixa e um balão cada um. Espelha o quadro para o lado esquerdo.',
    },
    setUp: [
      ['home', 8.2, 17.2],
      ['home', 3.4, 18.6],
      ['home', 2, 18.6],
      ['coach', 1.4, 7],
      ['basket', 2.6, 7.8],
      ['cone', 4.6, 5.6],
      ['cone', 8.4, 1.4],
    ],
    steps: [
      {
        caption: {
          en: 'Back away as it meets the glass, then play low to the middle.',
          es: 'Sepárate cuando toque el cristal y juega bajo al medio.',
          pt: 'Afasta-te quando a bola tocar no vidro e joga baixo para o meio.',
        },
        actions: [[feed([10, 16.9], [8.8, 18.3]), run('A', [7.9, 18.8])], [shot([4.8, 6.3])]],
      },
      {
        caption: {
          en: 'The same ball again. Get under it and lob down the line.',
          es: 'Otra bola igual. Métete debajo y globo paralelo.',
          pt: 'Outra bola igual. Entra por baixo e balão paralelo.',
        },
        actions: [[feed([10, 16.4], [9, 17.5]), run('A', [8.1, 17.9])], [high(shot([8.4, 2.1]))]],
      },
      {
        caption: NEXT_PLAYER,
        actions: [[run('A', [5, 19.4], [2, 18.6]), run('B', [5.6, 17.2], [8.2, 17.2]), run('C', [3.4, 18.6])]],
      },
    ],
  },
  {
    key: 'vibora',
    type: 'basket',
    difficulty: 4,
    name: { en: 'Víbora to the side glass', es: 'Víbora al cristal lateral', pt: 'Víbora para o vidro lateral' },
    description: {
      en: 'On a short lob, hit round the outside of the ball at head height, so that it skids low off the side glass. Then close the net for the volley.',
      es: 'Ante un globo corto, golpea la bola por fuera a la altura de la cabeza para que salga baja del cristal lateral. Después cierra la red para volear.',
      pt: 'Num balão curto, bate por fora da bola à altura da cabeça, para que saia baixa do vidro lateral. Depois fecha a rede para o vólei.',
    },
    setUp: [
      ['home', 2.6, 12.6],
      ['home', 5, 17.6],
      ['home', 5, 19],
      ['coach', 2.8, 2.2],
      ['basket', 4.2, 2.6],
      ['cone', 8.2, 3.4],
    ],
    steps: [
      {
        caption: {
          en: 'Elbow high, two steps back, and cut it cross-court at the glass.',
          es: 'Codo alto, dos pasos atrás y córtala cruzada al cristal.',
          pt: 'Cotovelo alto, dois passos atrás e corta-a cruzada para o vidro.',
        },
        actions: [[high(feed([3.1, 14.2])), run('A', [2.3, 14.7])], [shot([10, 2], [8.7, 0], [8, 1])]],
      },
      {
        caption: {
          en: 'Straight back to the net, and volley the next one down the line.',
          es: 'Vuelve enseguida a la red y volea la siguiente en paralelo.',
          pt: 'Volta logo à rede e joga o vólei seguinte na paralela.',
        },
        actions: [[feed([1.8, 11.8]), run('A', [2.5, 12.3])], [shot([0.8, 0], [0.7, 1.1])]],
      },
      {
        caption: NEXT_PLAYER,
        actions: [[run('A', [1.2, 15.4], [2.4, 18.4], [5, 19]), run('B', [2.6, 12.6]), run('C', [5, 17.6])]],
      },
    ],
  },
  {
    key: 'smash',
    type: 'basket',
    difficulty: 5,
    name: { en: 'Bandeja or smash', es: 'Bandeja o remate', pt: 'Bandeja ou smash' },
    description: {
      en: 'The cones mark the choice. Behind them, play a bandeja and recover. In front of them, smash flat so that the ball comes back over the net off the glass.',
      es: 'Los conos marcan la decisión. Por detrás, bandeja y recuperar. Por delante, remate plano para traerte la bola a tu campo tras el cristal.',
      pt: 'Os cones marcam a decisão. Atrás deles, bandeja e recuperar. À frente deles, smash chapado para a bola voltar ao teu campo depois do vidro.',
    },
    setUp: [
      ['home', 6.6, 12.6],
      ['home', 2.4, 17.6],
      ['home', 2.4, 19],
      ['coach', 3.6, 1.6],
      ['basket', 4.8, 2.4],
      ['cone', 4.8, 14.4],
      ['cone', 9.3, 14.4],
    ],
    steps: [
      {
        caption: {
          en: 'Deep lob, behind the cones: bandeja, and back to the net.',
          es: 'Globo profundo, tras los conos: bandeja y vuelta a la red.',
          pt: 'Balão fundo, atrás dos cones: bandeja e de volta à rede.',
        },
        actions: [
          [high(feed([8.2, 15.6])), run('A', [7.5, 16.1])],
          [shot([0, 1.4], [0.8, 0], [1.3, 0.9]), run('A', [5.9, 13.8])],
        ],
      },
      {
        caption: {
          en: 'Short lob: get under it, and smash it back to your own side.',
          es: 'Globo corto: métete debajo y tráetela a tu campo.',
          pt: 'Balão curto: entra por baixo e traz a bola para o teu campo.',
        },
        actions: [[high(feed([7.4, 11.8])), run('A', [6.9, 12.4])], [shot([8.2, 0])], [high(shot([9.1, 12.6]))]],
      },
      {
        caption: NEXT_PLAYER,
        actions: [
          [run('A', [7.4, 16.6], [5.4, 19], [2.4, 19]), run('B', [3.6, 13.6], [6.6, 12.6]), run('C', [2.4, 17.6])],
        ],
      },
    ],
  },
];
