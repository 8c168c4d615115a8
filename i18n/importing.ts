import type { ImportCause, ImportField } from '../types/transfer';
import { common } from './common';
import { detailNames } from './players';
import { phrases } from './translate';

/** Also the headers of an export. */
export const importFieldNames = phrases<ImportField>({
  name: common.name,
  middleName: { en: 'Middle name', es: 'Segundo nombre', pt: 'Nome do meio' },
  lastName: { en: 'Last name', es: 'Apellidos', pt: 'Apelido' },
  ...detailNames,
  archived: { en: 'Archived', es: 'Archivado', pt: 'Arquivado' },
});

export const importWords = phrases({
  yes: { en: 'Yes', es: 'Sí', pt: 'Sim' },
  startTitle: { en: 'Bring your list', es: 'Trae tu lista', pt: 'Traz a tua lista' },
  startBody: {
    en: 'An Excel (.xlsx) or CSV file, as it is. You check everything before it is saved, and nobody is emailed.',
    es: 'Un archivo de Excel (.xlsx) o CSV, tal cual. Lo revisas todo antes de guardar y nadie recibe correos.',
    pt: 'Um ficheiro Excel (.xlsx) ou CSV, tal como está. Revês tudo antes de guardar e ninguém recebe emails.',
  },
  chooseFile: { en: 'Choose a file', es: 'Elegir un archivo', pt: 'Escolher um ficheiro' },
  paste: { en: 'Or paste cells or names', es: 'O pega celdas o nombres', pt: 'Ou cola células ou nomes' },
  pasteHint: { en: 'One player on each line.', es: 'Un jugador en cada línea.', pt: 'Um jogador em cada linha.' },
  pasted: { en: 'Pasted list', es: 'Lista pegada', pt: 'Lista colada' },
  preview: { en: 'Preview', es: 'Vista previa', pt: 'Pré-visualizar' },
  startOver: { en: 'Choose another list', es: 'Elegir otra lista', pt: 'Escolher outra lista' },
  sheet: { en: 'Sheet', es: 'Hoja', pt: 'Folha' },
  columns: { en: 'Columns', es: 'Columnas', pt: 'Colunas' },
  column: { en: 'Column {{number}}', es: 'Columna {{number}}', pt: 'Coluna {{number}}' },
  columnHolds: { en: 'This column holds', es: 'Esta columna contiene', pt: 'Esta coluna contém' },
  skipped: { en: 'Not imported', es: 'No se importa', pt: 'Não importar' },
  hasHeader: { en: 'The list has headers', es: 'La lista tiene encabezados', pt: 'A lista tem cabeçalhos' },
  noNameColumn: {
    en: 'Choose the column that holds the names.',
    es: 'Elige la columna que contiene los nombres.',
    pt: 'Escolhe a coluna que contém os nomes.',
  },
  whichDate: {
    en: 'Which date is {{value}}, in row {{row}}?',
    es: '¿Qué fecha es {{value}}, en la fila {{row}}?',
    pt: 'Que data é {{value}}, na linha {{row}}?',
  },
  whichDateHint: {
    en: 'Other dates like it are read the same way.',
    es: 'Las demás fechas como esta se leerán igual.',
    pt: 'As outras datas como esta são lidas da mesma forma.',
  },
  fresh: { en: 'New players', es: 'Jugadores nuevos', pt: 'Jogadores novos' },
  duplicates: { en: 'Likely duplicates', es: 'Posibles repetidos', pt: 'Possíveis repetidos' },
  duplicatesHint: {
    en: 'These are left out. Tick anyone who is a different person.',
    es: 'No se importan. Marca a quien sea otra persona.',
    pt: 'Ficam de fora. Assinala quem for outra pessoa.',
  },
  likePlayer: {
    en: 'Like {{name}}, on your list',
    es: 'Como {{name}}, de tu lista',
    pt: 'Como {{name}}, da tua lista',
  },
  likeRow: { en: 'Like row {{row}}', es: 'Como la fila {{row}}', pt: 'Como a linha {{row}}' },
  samePlayer: { en: 'Imported before', es: 'Ya se importó', pt: 'Já foi importado' },
  sameRow: { en: 'Repeats row {{row}}', es: 'Repite la fila {{row}}', pt: 'Repete a linha {{row}}' },
  problems: { en: 'Problems', es: 'Problemas', pt: 'Problemas' },
  problemsHint: {
    en: 'A problem with a name leaves its row out. Any other leaves out only that cell.',
    es: 'Un problema en el nombre deja fuera su fila. Cualquier otro deja fuera solo esa celda.',
    pt: 'Um problema no nome deixa a linha de fora. Qualquer outro deixa de fora só essa célula.',
  },
  row: { en: 'Row {{row}}', es: 'Fila {{row}}', pt: 'Linha {{row}}' },
  newLevels: {
    en: 'Levels that will be created: {{names}}',
    es: 'Niveles que se crearán: {{names}}',
    pt: 'Níveis que vão ser criados: {{names}}',
  },
  confirm: {
    en: { zero: 'Nobody to import', one: 'Import 1 player', other: 'Import {{count}} players' },
    es: { zero: 'Nadie que importar', one: 'Importar 1 jugador', other: 'Importar {{count}} jugadores' },
    pt: { zero: 'Ninguém para importar', one: 'Importar 1 jogador', other: 'Importar {{count}} jogadores' },
  },
  progress: {
    en: '{{done}} of {{total}} saved',
    es: '{{done}} de {{total}} guardados',
    pt: '{{done}} de {{total}} guardados',
  },
  imported: {
    en: { one: '1 player imported', other: '{{count}} players imported' },
    es: { one: '1 jugador importado', other: '{{count}} jugadores importados' },
    pt: { one: '1 jogador importado', other: '{{count}} jogadores importados' },
  },
});

export const importCauses = phrases<ImportCause>({
  noName: { en: 'There is no name.', es: 'Falta el nombre.', pt: 'Falta o nome.' },
  total: { en: 'It is a total, not a player.', es: 'Es un total, no un jugador.', pt: 'É um total, não um jogador.' },
  tooLong: { en: 'It is too long.', es: 'Es demasiado largo.', pt: 'É demasiado longo.' },
  garbled: {
    en: 'Its accents are damaged in the file.',
    es: 'Sus acentos están dañados en el archivo.',
    pt: 'Os acentos estão danificados no ficheiro.',
  },
  email: {
    en: 'It is not an email address.',
    es: 'No es una dirección de correo.',
    pt: 'Não é um endereço de email.',
  },
  phone: { en: 'It is not a phone number.', es: 'No es un número de teléfono.', pt: 'Não é um número de telefone.' },
  roundedPhone: {
    en: 'The spreadsheet rounded it. Format that column as text.',
    es: 'La hoja de cálculo lo ha redondeado. Da formato de texto a esa columna.',
    pt: 'A folha de cálculo arredondou-o. Formata essa coluna como texto.',
  },
  date: {
    en: 'It is not a possible birth date.',
    es: 'No es una fecha de nacimiento posible.',
    pt: 'Não é uma data de nascimento possível.',
  },
  noYear: { en: 'It has no year.', es: 'Le falta el año.', pt: 'Falta o ano.' },
  side: { en: 'Use left, right or both.', es: 'Usa drive, revés o ambos.', pt: 'Usa direita, esquerda ou ambos.' },
  archived: { en: 'Use yes or no.', es: 'Usa sí o no.', pt: 'Usa sim ou não.' },
  tooManyLevels: {
    en: 'There would be too many levels.',
    es: 'Habría demasiados niveles.',
    pt: 'Haveria demasiados níveis.',
  },
});

export const importRefusals = phrases({
  fileTooBig: {
    en: 'This is larger than {{limit}} MB. Save only the list of players, and try again.',
    es: 'Ocupa más de {{limit}} MB. Guarda solo la lista de jugadores y vuelve a probar.',
    pt: 'Tem mais de {{limit}} MB. Guarda só a lista de jogadores e tenta de novo.',
  },
  unpacksTooBig: {
    en: 'This workbook is larger than {{limit}} MB once unpacked. Copy the list of players into a new one.',
    es: 'Este libro ocupa más de {{limit}} MB al descomprimirlo. Copia la lista de jugadores en uno nuevo.',
    pt: 'Este livro tem mais de {{limit}} MB depois de descomprimido. Copia a lista de jogadores para um novo.',
  },
  tooManyRows: {
    en: 'This list has more than {{limit}} rows. Import it in parts.',
    es: 'Esta lista tiene más de {{limit}} filas. Impórtala por partes.',
    pt: 'Esta lista tem mais de {{limit}} linhas. Importa-a por partes.',
  },
  tooManyColumns: {
    en: 'This list has more than {{limit}} columns. Put each player on a line of their own.',
    es: 'Esta lista tiene más de {{limit}} columnas. Pon cada jugador en su propia línea.',
    pt: 'Esta lista tem mais de {{limit}} colunas. Põe cada jogador na sua própria linha.',
  },
  notASheet: {
    en: 'This file cannot be read. Save it as .xlsx or CSV, with no password, or paste its cells.',
    es: 'No se puede leer este archivo. Guárdalo como .xlsx o CSV, sin contraseña, o pega sus celdas.',
    pt: 'Não é possível ler este ficheiro. Guarda-o como .xlsx ou CSV, sem palavra-passe, ou cola as células.',
  },
  openQuote: {
    en: 'Row {{row}} has a stray quotation mark. Remove it, and try again.',
    es: 'La fila {{row}} tiene unas comillas sueltas. Quítalas y vuelve a probar.',
    pt: 'A linha {{row}} tem aspas soltas. Retira-as e tenta de novo.',
  },
  emptyList: { en: 'This list is empty.', es: 'Esta lista está vacía.', pt: 'Esta lista está vazia.' },
});
