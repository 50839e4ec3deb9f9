import './page.css';
import './noEval';
import '../index.js';
