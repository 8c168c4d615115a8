import { high, run, shot, type Drill } from './script';

/** Game situations about playing off the glass. */
export const defenceDrills: Drill[] = [
  {
    key: 'back-wall',
    type: 'game',
    difficulty: 2,
    name: { en: 'Leaving the back wall', es: 'Salida de pared de fondo', pt: 'Saída de vidro de fundo' },
    description: {
      en: 'Let the deep ball pass. Prepare low before it reaches the glass, go back with it and come out behind it, so that you hit it in front of you.',
      es: 'Deja pasar la bola profunda. Arma abajo antes de que toque el cristal, acompáñala y sal detrás de ella para golpearla delante del cuerpo.',
      pt: 'Deixa passar a bola funda. Prepara em baixo antes de ela tocar no vidro, acompanha-a e sai atrás dela para a bateres à frente do corpo.',
    },
    setUp: [
      ['home', 2.6, 17.4],
      ['home', 6.4, 17.4],
      ['away', 2.8, 7.2],
      ['away', 7.4, 7.2],
      ['ball', 6.8, 7.8],
    ],
    steps: [
      {
        caption: {
          en: 'The volley is deep. B lets it pass and goes back with it.',
          es: 'La volea es profunda. B la deja pasar y la acompaña.',
          pt: 'O vólei é fundo. B deixa a bola passar e acompanha-a.',
        },
        actions: [[shot([8, 20], [8.2, 18.3]), run('B', [7.3, 18.9])]],
      },
      {
        caption: {
          en: 'B hits from behind the ball, low and cross-court, and recovers.',
          es: 'B golpea desde detrás de la bola, bajo y cruzado, y recupera.',
          pt: 'B bate por trás da bola, baixo e cruzado, e recupera.',
        },
        actions: [[shot([3.5, 7.8]), run('B', [7.2, 17.5])]],
      },
      {
        caption: {
          en: 'The same on the backhand: turn early, and wait for the glass.',
          es: 'Lo mismo de revés: gira pronto y espera al cristal.',
          pt: 'O mesmo de esquerda: roda cedo e espera pelo vidro.',
        },
        actions: [[shot([1.3, 20], [1, 18.3]), run('A', [1.9, 18.9])]],
      },
      {
        caption: {
          en: 'With time to spare, A lobs, and the pair takes the net.',
          es: 'Con tiempo de sobra, A tira un globo y la pareja sube a la red.',
          pt: 'Com tempo de sobra, A faz um balão e a dupla sobe à rede.',
        },
        actions: [
          [
            high(shot([8.4, 1.8])),
            run('D', [7.6, 1.6]),
            run('C', [3.4, 2.4]),
            run('A', [3.9, 13.6]),
            run('B', [7.6, 13.4]),
          ],
        ],
      },
    ],
  },
  {
    key: 'corner',
    type: 'game',
    difficulty: 4,
    name: { en: 'Two walls in the corner', es: 'Doble pared en el rincón', pt: 'Vidro duplo no canto' },
    description: {
      en: 'Read which glass comes first. Side then back brings the ball out to the middle; back then side sends it forward along the wall. Call it aloud before the bounce.',
      es: 'Lee qué cristal toca primero. Lateral y fondo: la bola abre hacia el centro. Fondo y lateral: cierra y avanza junto a la pared. Cántalo antes del bote.',
      pt: 'Lê em que vidro a bola toca primeiro. Lateral e fundo: abre para o meio. Fundo e lateral: fecha e avança junto à parede. Diz qual é antes do ressalto.',
    },
    setUp: [
      ['home', 2.5, 18],
      ['home', 7.8, 17.4],
      ['away', 2.6, 7.2],
      ['away', 7, 7.2],
      ['ball', 3.2, 7.8],
    ],
    steps: [
      {
        caption: {
          en: 'Side glass, then back: it opens to the middle. Give it room.',
          es: 'Lateral y fondo: la bola abre hacia el centro. Dale espacio.',
          pt: 'Lateral e fundo: a bola abre para o meio. Dá-lhe espaço.',
        },
        actions: [[shot([10, 18.6], [9.1, 20], [8, 18.4]), run('B', [7.1, 18.8])]],
      },
      {
        caption: {
          en: 'B plays low through the middle and steps back into place.',
          es: 'B juega bajo por el medio y vuelve a su sitio.',
          pt: 'B joga baixo pelo meio e volta ao seu lugar.',
        },
        actions: [[shot([5.2, 7.8]), run('D', [5.9, 7.3]), run('B', [7.4, 17.6])]],
      },
      {
        caption: {
          en: 'Back glass, then side: it stays by the wall. Go to it and lob.',
          es: 'Fondo y lateral: se queda junto a la pared. Búscala y tira el globo.',
          pt: 'Fundo e lateral: fica junto à parede. Vai ter com ela e faz o balão.',
        },
        actions: [
          [shot([9.5, 20], [10, 18.6], [9.5, 17.2]), run('B', [8, 18.3], [8.7, 17.7])],
          [high(shot([8.6, 1.8])), run('C', [3.2, 2.4]), run('D', [7.7, 1.6])],
        ],
      },
    ],
  },
  {
    key: 'bajada',
    type: 'game',
    difficulty: 5,
    name: { en: 'Attack off the back wall', es: 'Bajada de pared', pt: 'Bajada de vidro' },
    description: {
      en: 'A lob that comes high off the glass is a chance to attack. Get behind the ball with the racket up and hit down through the middle. If it drops below the shoulder, lob instead.',
      es: 'Un globo que sale alto del cristal es una ocasión de ataque. Colócate detrás de la bola con la pala arriba y bájala por el medio. Si cae por debajo del hombro, tira un globo.',
      pt: 'Um balão que sai alto do vidro é uma ocasião para atacar. Põe-te atrás da bola com a raquete em cima e bate para baixo, pelo meio. Se descer abaixo do ombro, faz um balão.',
    },
    setUp: [
      ['home', 2.8, 12.8],
      ['home', 7.2, 12.8],
      ['away', 2.5, 2],
      ['away', 7.5, 2],
      ['ball', 6.9, 2.6],
    ],
    steps: [
      {
        caption: {
          en: 'The lob is too good to smash. Run back, and get behind the ball.',
          es: 'El globo os pasa. Corre al fondo y colócate detrás de la bola.',
          pt: 'O balão passa por cima. Corre para o fundo e põe-te atrás da bola.',
        },
        actions: [
          [
            high(shot([3.2, 20], [2.8, 18.2])),
            run('A', [1.9, 18.8]),
            run('B', [7, 17.6]),
            run('C', [2.6, 7]),
            run('D', [7.4, 7]),
          ],
        ],
      },
      {
        caption: {
          en: 'It comes off high. A hits down the middle, and both move in.',
          es: 'Sale alta. A la baja por el medio y los dos avanzan.',
          pt: 'A bola sai alta. A bate para baixo, pelo meio, e os dois avançam.',
        },
        actions: [[shot([5, 7.4]), run('D', [5.8, 7]), run('A', [2.4, 15.6]), run('B', [7, 15])]],
      },
      {
        caption: {
          en: 'D can only block. B volleys into the corner that D has left.',
          es: 'D solo puede bloquear. B volea al rincón que ha dejado libre.',
          pt: 'D só consegue bloquear. B joga o vólei para o canto que ficou livre.',
        },
        actions: [
          [shot([6.3, 12.3]), run('B', [7, 12.8]), run('A', [3.2, 13])],
          [shot([10, 1.6], [9.4, 0], [9.1, 0.8])],
        ],
      },
    ],
  },
];
