import { high, run, shot, type Drill } from './script';

/** Game situations about winning the net and keeping it. */
export const attackDrills: Drill[] = [
  {
    key: 'bandeja',
    type: 'game',
    difficulty: 3,
    name: { en: 'Bandeja after a lob', es: 'Bandeja tras un globo', pt: 'Bandeja depois de um balão' },
    description: {
      en: 'The bandeja keeps the net; it need not win the point. Turn side on at once, meet the ball at eye height and follow it in. Swap ends after ten lobs.',
      es: 'La bandeja sirve para conservar la red, no para ganar el punto. Perfílate enseguida, golpea a la altura de los ojos y vuelve a subir. Cambio de lado cada diez globos.',
      pt: 'A bandeja serve para manter a rede, não para ganhar o ponto. Põe-te logo de lado, bate à altura dos olhos e volta a subir. Troca de lado a cada dez balões.',
    },
    setUp: [
      ['home', 2.8, 12.6],
      ['home', 7.4, 12.6],
      ['away', 2.6, 2],
      ['away', 7.6, 2],
      ['ball', 7, 2.6],
    ],
    steps: [
      {
        caption: {
          en: 'D lobs cross-court. Both go back together, side on.',
          es: 'D tira un globo cruzado. Los dos retroceden juntos, de lado.',
          pt: 'D faz um balão cruzado. Os dois recuam juntos, de lado.',
        },
        actions: [[high(shot([3.3, 15.1])), run('A', [2.6, 15.6]), run('B', [7, 15.2])]],
      },
      {
        caption: {
          en: 'A slices the bandeja to the corner, and both follow it in.',
          es: 'A corta la bandeja al rincón y los dos suben tras ella.',
          pt: 'A corta a bandeja para o canto e os dois sobem atrás dela.',
        },
        actions: [
          [
            shot([9, 0], [9.6, 1.7]),
            run('D', [8.8, 1.9]),
            run('C', [4, 1.8]),
            run('A', [3.2, 12.8]),
            run('B', [8, 12.6]),
          ],
        ],
      },
      {
        caption: {
          en: 'The reply comes up soft. B volleys through the middle.',
          es: 'La respuesta llega blanda. B volea al medio.',
          pt: 'A resposta vem fraca. B faz o vólei pelo meio.',
        },
        actions: [[shot([7.4, 12])], [shot([6, 0], [5.9, 1])]],
      },
    ],
  },
  {
    key: 'serve',
    type: 'game',
    difficulty: 2,
    name: { en: 'Serve and first volley', es: 'Saque y primera volea', pt: 'Serviço e primeiro vólei' },
    description: {
      en: 'A slower serve to the glass buys time to reach the net. Split-step as the rival hits, and play the first volley deep rather than hard. Six serves each.',
      es: 'Un saque más lento al cristal da tiempo para llegar a la red. Frena cuando el rival golpea y juega la primera volea profunda, no fuerte. Seis saques cada uno.',
      pt: 'Um serviço mais lento para o vidro dá tempo para chegar à rede. Trava quando o adversário bate e joga o primeiro vólei fundo, sem força. Seis serviços cada um.',
    },
    setUp: [
      ['home', 2.6, 12.8],
      ['home', 6.8, 18.1],
      ['away', 2.4, 2.6],
      ['away', 7.2, 2.2],
      ['ball', 7.5, 17.6],
    ],
    steps: [
      {
        caption: {
          en: 'B serves towards the side glass and runs in behind the ball.',
          es: 'B saca hacia el cristal lateral y sube detrás de la bola.',
          pt: 'B serve para o vidro lateral e sobe atrás da bola.',
        },
        actions: [[shot([0, 2.6], [0.7, 1.3]), run('B', [6.6, 14.4]), run('C', [1.6, 1.2])]],
      },
      {
        caption: {
          en: 'Split-step as C returns, then step into the volley.',
          es: 'Frena cuando C resta y entra a la volea.',
          pt: 'Trava quando C responde e avança para o vólei.',
        },
        actions: [
          [shot([5.6, 12.4]), run('B', [6.3, 12.9])],
          [shot([3, 0], [2.5, 1.7]), run('D', [5.6, 1.9])],
        ],
      },
      {
        caption: {
          en: 'Both lean to the ball. A guards the line and volleys into the gap.',
          es: 'Los dos basculan hacia la bola. A cierra el paralelo y volea al hueco.',
          pt: 'Os dois acompanham a bola. A fecha a paralela e joga para o espaço.',
        },
        actions: [[shot([1.1, 11.7]), run('A', [1.8, 12.2]), run('B', [5.4, 12.6])], [shot([10, 3.4], [9.2, 2.6])]],
      },
    ],
  },
  {
    key: 'lob',
    type: 'game',
    difficulty: 2,
    name: { en: 'Lob and win the net', es: 'Globo y ganar la red', pt: 'Balão e ganhar a rede' },
    description: {
      en: 'Defend low until an easy ball comes, then lob. Go up only once the lob has passed the rivals, and always as a pair. The point counts double if you win it at the net.',
      es: 'Defiende por abajo hasta que llegue una bola cómoda y tira el globo. Sube solo cuando haya pasado a los rivales, y siempre en pareja. El punto ganado en la red vale doble.',
      pt: 'Defende por baixo até chegar uma bola fácil e faz o balão. Sobe só depois de ele passar os adversários, e sempre em dupla. O ponto ganho na rede vale a dobrar.',
    },
    setUp: [
      ['home', 2.5, 18],
      ['home', 7.5, 18],
      ['away', 2.8, 7.2],
      ['away', 7.2, 7.2],
      ['ball', 3.4, 7.8],
    ],
    steps: [
      {
        caption: {
          en: 'Play low and wait. The second volley lands short.',
          es: 'Juega por abajo y espera. La segunda volea se queda corta.',
          pt: 'Joga por baixo e espera. O segundo vólei fica curto.',
        },
        actions: [[shot([3.2, 17.5])], [shot([6.5, 7.7])], [shot([8.2, 16]), run('B', [7.5, 16.5])]],
      },
      {
        caption: {
          en: 'B lobs deep, cross-court. Once it is past them, go up together.',
          es: 'B tira un globo cruzado y profundo. Cuando los pasa, suben juntos.',
          pt: 'B faz um balão cruzado e fundo. Quando ele passa, sobem juntos.',
        },
        actions: [
          [high(shot([3.6, 2.2])), run('C', [1.4, 2]), run('D', [6.4, 2])],
          [shot([2.9, 0], [2.2, 2.6]), run('A', [2.2, 12.8]), run('B', [6.2, 12.8])],
        ],
      },
      {
        caption: {
          en: 'The net is yours. Keep them back with a deep volley.',
          es: 'La red es vuestra. Una volea profunda los deja atrás.',
          pt: 'A rede é vossa. Um vólei fundo mantém-nos atrás.',
        },
        actions: [[shot([5.5, 12.2])], [shot([4, 0], [3.7, 1.5])]],
      },
    ],
  },
  {
    key: 'chiquita',
    type: 'game',
    difficulty: 4,
    name: { en: 'Chiquita and take the net', es: 'Chiquita y subir a la red', pt: 'Chiquita e subir à rede' },
    description: {
      en: 'A slow ball to the feet makes the rival volley upwards. Move in while it travels and take the reply in the air. If the chiquita sits up, stay back.',
      es: 'Una bola lenta a los pies obliga al rival a volear hacia arriba. Avanza mientras viaja y toma la respuesta en el aire. Si la chiquita queda alta, no subas.',
      pt: 'Uma bola lenta aos pés obriga o adversário a levantar o vólei. Avança enquanto ela viaja e apanha a resposta no ar. Se a chiquita ficar alta, não subas.',
    },
    setUp: [
      ['home', 2.5, 18],
      ['home', 7.5, 18],
      ['away', 2.8, 7],
      ['away', 7.2, 7],
      ['ball', 2.2, 7.6],
    ],
    steps: [
      {
        caption: {
          en: 'A gets an easy ball and plays it softly to the feet of D.',
          es: 'A recibe una bola cómoda y la juega suave a los pies de D.',
          pt: 'A recebe uma bola fácil e joga-a suave para os pés de D.',
        },
        actions: [
          [shot([3.3, 16.3]), run('A', [2.6, 16.8])],
          [shot([7.9, 8.1]), run('D', [7.2, 7.5]), run('A', [2.8, 14.6]), run('B', [7.7, 14.8])],
        ],
      },
      {
        caption: {
          en: 'D has to lift the volley. Close in and take it in the air.',
          es: 'D tiene que levantar la volea. Entra y tómala en el aire.',
          pt: 'D tem de levantar o vólei. Avança e apanha-a no ar.',
        },
        actions: [[shot([3.9, 12]), run('A', [3.2, 12.5]), run('B', [7.7, 12.6])]],
      },
      {
        caption: {
          en: 'A volleys firmly between them. They give up the net.',
          es: 'A volea firme entre los dos, que pierden la red.',
          pt: 'A faz um vólei firme entre os dois, que perdem a rede.',
        },
        actions: [[shot([6, 0], [6.4, 1.9]), run('C', [3, 2.2]), run('D', [7.3, 1.4])]],
      },
    ],
  },
];
