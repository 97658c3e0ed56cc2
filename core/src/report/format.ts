export { formatDate as date, formatNumber as whole, formatSigned as signed } from '../text/format';
