import './global.css';
import './web.css';
