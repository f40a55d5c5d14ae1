- headword: spectre
  english: spectrum
  domain: speech
  minLevel: 4
  texts: |
    Recette d'un son, qui dit combien il contient de graves et d'aigus.
    Graphique qui indique la force de chaque fréquence présente dans un son, sans montrer à quel moment elle apparaît.
    Répartition de l'amplitude et de la phase d'un signal selon la fréquence, donnée par sa transformée de Fourier. Un signal périodique y forme des raies, un bruit un continuum.
    Pour un processus stationnaire, la densité de puissance est la transformée de l'autocorrélation, selon le théorème de Wiener-Khintchine. La variance du périodogramme ne s'annule pas quand la durée augmente ; la méthode de Welch la réduit en moyennant des segments, au prix de la résolution.
  formalism: |
    X(f) = ∫ x(t) exp(−2πi f t) dt
    |X(f)| : amplitude ; arg X(f) : phase
  related: [spectrogramme, fréquence, transformée de Fourier rapide, cepstre]
- headword: théorème d'échantillonnage
  english: Nyquist-Shannon sampling theorem
  domain: speech
  aliases: [théorème de Nyquist-Shannon]
  minLevel: 5
  texts: |
    Règle qui dit combien de mesures prendre chaque seconde pour enregistrer un son sans rien perdre.
    Résultat selon lequel un son peut être reconstitué exactement si on le mesure plus de deux fois par cycle de sa vibration la plus rapide.
    Énoncé selon lequel un signal à bande limitée est entièrement déterminé par des valeurs régulièrement prélevées à plus du double de sa fréquence maximale. La reconstruction se fait par sinus cardinaux.
    Il suppose une infinité d'échantillons non quantifiés, et aucun signal non nul n'est limité à la fois en durée et en bande. La condition est suffisante sans être nécessaire : des signaux passe-bande ou parcimonieux se reconstruisent avec moins de mesures.
  formalism: |
    si fₑ > 2 f_max :
    x(t) = ∑ₙ x(n / fₑ) sinc(fₑ t − n)
    sinc(u) = sin(πu) / (πu)
  references: |
    Shannon | Communication in the Presence of Noise | 1949
  related: [fréquence d'échantillonnage, repliement de spectre, spectre]
- headword: repliement de spectre
  english: aliasing
  domain: speech
  aliases: [repliement spectral]
  minLevel: 5
  texts: |
    Illusion due à des mesures trop espacées, comme une roue qui semble tourner à l'envers dans un film.
    Défaut d'une numérisation trop lente, où des vibrations rapides sont prises pour des vibrations plus lentes qui n'existaient pas.
    Phénomène par lequel les composantes supérieures à la moitié de la fréquence d'échantillonnage se confondent avec des fréquences plus basses. On le prévient par un filtre passe-bas placé en amont.
    Échantillonner périodise le spectre, et le recouvrement des copies est irréversible sans a priori. Dans un réseau, les convolutions à pas et les non-linéarités, qui créent des harmoniques, le provoquent aussi : il en résulte des artefacts audibles et une perte d'équivariance.
  formalism: |
    f apparente = |f − k fₑ|
    k : entier le plus proche de f / fₑ
  related: [théorème d'échantillonnage, fréquence d'échantillonnage, pas de convolution]
- headword: transformée de Fourier rapide
  english: fast Fourier transform
  domain: speech
  acronym: FFT
  minLevel: 5
  texts: |
    Raccourci de calcul qui trouve très vite les graves et les aigus d'un son en divisant le travail.
    Algorithme qui décompose un signal en fréquences avec très peu d'opérations, en coupant le problème en moitiés de plus en plus petites.
    Famille d'algorithmes calculant exactement la transformée de Fourier discrète en O(N log N) opérations au lieu de O(N²). Celui de Cooley-Tukey, en base deux, sépare récursivement indices pairs et impairs.
    Les algorithmes de Rader et de Bluestein étendent cette complexité aux longueurs premières. Le produit de deux transformées réalise une convolution circulaire, rendue linéaire par ajout de zéros ; cet ajout interpole le spectre sans améliorer la résolution.
  formalism: |
    X[k] = P[k] + ωᵏ I[k]
    X[k + N/2] = P[k] − ωᵏ I[k]
    ω = exp(−2πi / N)
    P, I : transformées des termes pairs et impairs
  references: |
    Cooley et Tukey | An Algorithm for the Machine Calculation of Complex Fourier Series | 1965
  related: [transformée de Fourier, transformée de Fourier à court terme, spectre]
- headword: transformée de Fourier à court terme
  english: short-time Fourier transform
  domain: speech
  acronym: STFT
  aliases: [TFCT]
  minLevel: 5
  texts: |
    Calcul qui coupe un son en tranches égales et cherche les graves et les aigus de chacune.
    Analyse qui calcule les fréquences d'un son sur de courts morceaux successifs de même durée, pour suivre leur évolution.
    Représentation temps-fréquence complexe obtenue par analyse spectrale de trames fenêtrées qui se chevauchent. Le carré de son module est le spectrogramme.
    Une fenêtre longue affine la résolution fréquentielle aux dépens de la résolution temporelle. Avec un recouvrement suffisant, elle s'inverse par addition-recouvrement ; du fait de sa redondance, un tableau de coefficients modifié ne correspond en général à aucun signal.
  formalism: |
    X(m, k) = ∑ₙ x[n + mH] w[n] exp(−2πi kn/N)
    w : fenêtre de longueur N ; H : pas
  related: [spectrogramme, fenêtrage, transformée de Fourier rapide, transformée à Q constant]
- headword: transformée en cosinus discrète
  english: discrete cosine transform
  domain: speech
  acronym: DCT
  minLevel: 5
  texts: |
    Calcul qui résume un son ou une photo par quelques vagues, pour prendre moins de place.
    Décomposition d'une suite de nombres en ondulations, qui concentre l'essentiel dans quelques valeurs et sert à la compression JPEG.
    Transformation orthogonale réelle, équivalente à une analyse de Fourier du signal prolongé par symétrie. Elle concentre l'énergie des signaux réguliers dans ses premiers coefficients.
    Le prolongement pair évite les sauts aux bords. Le type II approche la transformée de Karhunen-Loève d'un processus autorégressif d'ordre un fortement corrélé, d'où son pouvoir décorrélant ; les codecs audio en emploient une variante à recouvrement, la MDCT.
  formalism: |
    Xₖ = ∑ₙ xₙ cos(π k (n + ½) / N)
    type II, non normalisé ; n de 0 à N − 1
  references: |
    Ahmed et al. | Discrete Cosine Transform | 1974
  related: [MFCC, transformée de Fourier rapide, hachage perceptuel]
- headword: transformée à Q constant
  english: constant-Q transform
  domain: speech
  acronym: CQT
  minLevel: 7
  texts: |
    Calcul qui range les sons du grave à l'aigu comme les touches d'un piano.
    Analyse d'un son qui consacre le même nombre de bandes à chaque octave, ce qui l'accorde aux notes de musique.
    Représentation temps-fréquence à fréquences centrales en progression géométrique, où la largeur de chaque bande est proportionnelle à sa fréquence. Les fenêtres sont longues dans les graves et courtes dans les aigus.
    Une transposition y devient une translation sur l'axe fréquentiel, ce qui convient aux réseaux convolutifs. Les attaques graves sont en revanche étalées ; la formulation initiale n'est pas exactement inversible, contrairement à celles qui reposent sur des repères de Gabor non stationnaires.
  formalism: |
    fₖ = f₀ × 2^(k/B)
    Q = fₖ / Δfₖ = 1 / (2^(1/B) − 1)
    B : bandes par octave
  references: |
    Brown | Calculation of a Constant Q Spectral Transform | 1991
  related: [transformée de Fourier à court terme, chromagramme, banc de filtres]
- headword: trame acoustique
  english: acoustic frame
  domain: speech
  minLevel: 5
  texts: |
    Toute petite tranche de son, bien plus brève qu'un clin d'œil.
    Court morceau d'un enregistrement, de quelques centièmes de seconde, pendant lequel on considère que le son ne change pas.
    Segment de signal supposé stationnaire, dont on extrait un vecteur de caractéristiques. En parole, il dure typiquement 25 ms et se renouvelle toutes les 10 ms.
    Le recouvrement corrèle fortement les vecteurs successifs, contre l'hypothèse d'indépendance conditionnelle des modèles de Markov cachés. Les encodeurs neuronaux en réduisent souvent la cadence d'un facteur deux à huit, ce qui allège l'attention mais limite la finesse des horodatages.
  formalism: |
    nombre de trames = 1 + ⌊(L − N) / H⌋
    L : signal ; N : trame ; H : pas, en échantillons
  related: [fenêtrage, transformée de Fourier à court terme, MFCC]
- headword: fenêtrage
  english: windowing
  domain: speech
  aliases: [apodisation]
  minLevel: 5
  texts: |
    Fait d'adoucir le début et la fin d'un bout de son avant de l'étudier.
    Opération qui isole un morceau de signal en atténuant progressivement ses extrémités, pour que la coupure ne crée pas de fausses fréquences.
    Multiplication d'un signal par une fonction de pondération de durée finie, comme celle de Hann ou de Hamming. Elle réduit les fuites spectrales d'une troncature brutale.
    Le spectre est convolué par celui de la pondération : abaisser les lobes secondaires élargit le lobe principal. Le plus haut lobe secondaire se situe vers −13 dB pour le rectangle, −31 dB pour Hann et −43 dB pour Hamming.
  formalism: |
    y[n] = w[n] x[n]
    Hann : w[n] = ½ (1 − cos(2πn / N))
  references: |
    Harris | On the Use of Windows for Harmonic Analysis with the Discrete Fourier Transform | 1978
  related: [trame acoustique, transformée de Fourier à court terme, spectre]
- headword: banc de filtres
  english: filter bank
  domain: speech
  minLevel: 5
  texts: |
    Série de tamis qui trient un son : un pour les graves, d'autres pour les sons plus aigus.
    Ensemble de traitements parallèles dont chacun ne laisse passer qu'une plage de fréquences, comme les curseurs d'un égaliseur.
    Famille de passe-bandes qui décompose un signal en sous-bandes. En parole, elle prend souvent la forme de pondérations triangulaires appliquées au spectre de puissance.
    Des filtres d'analyse et de synthèse bien appariés annulent le repliement dû à la décimation et permettent une reconstruction parfaite. Ne garder que l'énergie des bandes perd cette propriété ; SincNet et LEAF apprennent les paramètres des filtres depuis la forme d'onde.
  formalism: |
    Eₘ = ∑ₖ Hₘ(k) |X(k)|²
    Hₘ : pondération de la bande m
  related: [spectrogramme Mel, échelle de Mel, spectre]
- headword: échelle de Mel
  english: mel scale
  domain: speech
  minLevel: 5
  texts: |
    Règle graduée qui range les sons du grave à l'aigu selon ce que ressent notre oreille.
    Graduation des fréquences calquée sur l'audition, qui remarque mieux un même écart entre deux sons graves qu'entre deux sons aigus.
    Mesure perceptive de la hauteur, à peu près linéaire sous 1 000 Hz et logarithmique au-dessus. Par convention, un son pur de 1 000 Hz y vaut 1 000 unités.
    Issue de jugements sur des sons purs, elle ne coïncide ni avec les intervalles musicaux ni avec les bandes critiques. Plusieurs formules coexistent, notamment celles de HTK et de Slaney : les intervertir rend des caractéristiques incompatibles avec un modèle préentraîné.
  formalism: |
    m = 2595 log₁₀(1 + f / 700)
    f : fréquence en hertz
  references: |
    Stevens et al. | A Scale for the Measurement of the Psychological Magnitude Pitch | 1937
  related: [spectrogramme Mel, MFCC, psychoacoustique]
- headword: spectrogramme Mel
  english: mel spectrogram
  domain: speech
  minLevel: 5
  texts: |
    Image d'un son qui détaille davantage les graves que les aigus, comme le fait notre oreille.
    Image de l'évolution d'un son dont les fréquences sont regroupées à la manière de l'oreille, souvent donnée en entrée aux modèles de parole.
    Représentation temps-fréquence obtenue en projetant chaque spectre à court terme sur des bandes d'espacement perceptif, souvent 80. On en prend généralement le logarithme.
    La phase et la structure fine des aigus étant perdues, le retour au signal demande un vocodeur ou une inversion approchée. Le logarithme change un gain en décalage additif ; plancher, fenêtre, pas et bornes fréquentielles doivent être identiques à l'entraînement et à l'inférence.
  formalism: |
    S(t, m) = log(∑ₖ Hₘ(k) |X(t, k)|² + ε)
    Hₘ : filtre triangulaire de la bande m
  related: [spectrogramme, échelle de Mel, MFCC, banc de filtres]
- headword: cepstre
  english: cepstrum
  domain: speech
  minLevel: 6
  texts: |
    Double analyse d'une voix qui sépare ce que fait la gorge de ce que fait la bouche.
    Résultat d'une seconde analyse appliquée aux fréquences d'un son, qui révèle ses échos et sépare la hauteur d'une voix de son timbre.
    Transformée de Fourier inverse du logarithme du spectre d'amplitude. Une convolution y devient une somme ; sa variable, la quéfrence, a la dimension d'un temps.
    L'enveloppe occupe les basses quéfrences et l'excitation voisée forme un pic à la période fondamentale, séparation qui se dégrade pour les voix aiguës. Soustraire la moyenne temporelle élimine un canal fixe de réponse courte ; seule la version complexe, à phase déroulée, est inversible.
  formalism: |
    c = F⁻¹(log |F(x)|)
    F : transformée de Fourier
  references: |
    Noll | Cepstrum Pitch Determination | 1967
  related: [MFCC, spectre, modèle source-filtre]
- headword: MFCC
  english: mel-frequency cepstral coefficients
  domain: speech
  aliases: [coefficients cepstraux en échelle de Mel]
  minLevel: 5
  texts: |
    Petite douzaine de nombres qui résument la couleur d'un instant de voix, en imitant l'oreille.
    Courte liste de valeurs, souvent treize, qui décrit le timbre d'un bref morceau de son en s'inspirant de l'audition humaine.
    Caractéristiques obtenues par transformée en cosinus discrète des log-énergies d'un banc de filtres de Mel. Les premiers coefficients décrivent l'enveloppe spectrale et sont souvent complétés par leurs dérivées temporelles.
    Leur décorrélation approximative convient aux mélanges de gaussiennes à covariance diagonale, et la troncature écarte l'essentiel de la hauteur. Un bruit limité à une bande contamine tous les coefficients ; les réseaux profonds leur préfèrent les log-énergies, qui conservent la localité fréquentielle.
  formalism: |
    cₙ = ∑ₘ log(Eₘ) cos(π n (m − ½) / M)
    Eₘ : énergie de la bande m, de 1 à M
  references: |
    Davis et Mermelstein | Comparison of Parametric Representations for Monosyllabic Word Recognition in Continuously Spoken Sentences | 1980
  related: [cepstre, spectrogramme Mel, échelle de Mel, transformée en cosinus discrète]
- headword: codage prédictif linéaire
  english: linear predictive coding
  domain: speech
  acronym: LPC
  minLevel: 6
  texts: |
    Astuce du téléphone qui devine la suite d'un son d'après son passé, pour envoyer moins d'informations.
    Méthode de compression de la voix qui estime chaque mesure du signal par une somme pondérée des précédentes.
    Modélisation autorégressive d'une trame de parole, dont les coefficients minimisent l'erreur quadratique de prédiction. Ils définissent un filtre tout pôle figurant le conduit vocal, et le résidu figure l'excitation.
    La méthode d'autocorrélation mène à un système de Toeplitz, résolu en O(p²) par Levinson-Durbin, et garantit un filtre stable. Les zéros des nasales sont mal représentés ; pour la quantification, on convertit les coefficients en paires de raies spectrales.
  formalism: |
    x[n] = ∑ₖ aₖ x[n − k] + e[n]
    k de 1 à p ; p : ordre ; e : résidu
  references: |
    Makhoul | Linear Prediction: A Tutorial Review | 1975
  related: [modèle source-filtre, formant, vocodeur]
- headword: taux de passage par zéro
  english: zero-crossing rate
  domain: speech
  acronym: ZCR
  minLevel: 5
  texts: |
    Compte des fois où le dessin d'un son traverse sa ligne du milieu.
    Mesure du nombre de changements de signe d'un signal sur une courte durée, élevé pour un sifflement et faible pour une voyelle.
    Proportion de paires d'échantillons consécutifs de signes opposés dans une trame. Ce descripteur temporel très peu coûteux aide à distinguer sons voisés et fricatives sourdes.
    Une sinusoïde de fréquence f donne 2f traversées par seconde ; pour un processus gaussien stationnaire centré, la formule de Rice les relie au moment spectral d'ordre deux. Insensible au gain, la mesure est faussée par une composante continue et par le bruit des silences.
  formalism: |
    ZCR = (1 / (N − 1)) ∑ₙ 1[xₙ xₙ₋₁ < 0]
  related: [voisement, détection d'activité vocale, forme d'onde]
- headword: chromagramme
  english: chromagram
  domain: speech
  minLevel: 6
  texts: |
    Image qui montre quelles notes sonnent dans un morceau, en rangeant tous les do ensemble, graves ou aigus.
    Tableau qui indique à chaque instant la force des douze notes de la gamme, sans tenir compte de leur octave.
    Représentation temporelle de l'énergie d'un signal, repliée sur les douze classes de hauteur. Peu sensible au timbre, elle sert à reconnaître accords, tonalités et reprises.
    Une transposition y devient une permutation circulaire. Les harmoniques ajoutent de l'énergie à la quinte et à la tierce majeure de chaque note, et les renversements sont confondus ; le découpage suppose un tempérament égal et un diapason correctement estimé.
  formalism: |
    C(t, c) = ∑ E(t, p), pour p mod 12 = c
    E(t, p) : énergie de la note p à l'instant t
  references: |
    Müller | Fundamentals of Music Processing | 2015
  related: [transformée à Q constant, recherche d'information musicale, spectrogramme]
- headword: rapport signal sur bruit
  english: signal-to-noise ratio
  domain: speech
  acronym: RSB
  aliases: [SNR]
  minLevel: 4
  texts: |
    Nombre qui dit à quel point ce qu'on veut entendre dépasse le brouhaha.
    Mesure qui compare la puissance du son utile à celle des parasites : plus elle est élevée, plus l'enregistrement est propre.
    Quotient de la puissance de la composante utile par celle de la perturbation, exprimé en décibels. Il vaut 0 dB quand les deux puissances sont égales.
    Sa valeur globale est dominée par les passages forts et dépend du traitement des silences, d'où des variantes segmentales ou pondérées en fréquence. À valeur égale, l'intelligibilité varie avec la nature du bruit ; le SI-SDR neutralise le gain pour évaluer la séparation.
  formalism: |
    RSB = 10 log₁₀(P_signal / P_bruit)
  related: [décibel, rehaussement de la parole, filtre de Wiener]
- headword: filtre de Wiener
  english: Wiener filter
  domain: speech
  minLevel: 6
  texts: |
    Réglage qui baisse chaque partie d'un son juste assez pour se tromper le moins possible en le nettoyant.
    Traitement qui atténue chaque fréquence selon la part de bruit qu'elle contient, de manière à rendre l'erreur moyenne la plus petite possible.
    Estimateur linéaire qui minimise l'erreur quadratique moyenne entre un signal stationnaire et sa reconstruction. Pour un bruit additif décorrélé, son gain est la part de puissance utile à chaque fréquence.
    Il coïncide avec l'espérance conditionnelle si signal et bruit sont gaussiens et centrés. Sa forme non causale, de gain réel, laisse la phase bruitée intacte ; en parole, le rapport signal sur bruit a priori est inconnu et s'estime souvent par l'approche dirigée par la décision.
  formalism: |
    H(f) = S(f) / (S(f) + B(f))
    S, B : densités spectrales du signal et du bruit
  references: |
    Wiener | Extrapolation, Interpolation, and Smoothing of Stationary Time Series | 1949
  related: [soustraction spectrale, masque temps-fréquence, rehaussement de la parole, filtre de Kalman]
- headword: soustraction spectrale
  english: spectral subtraction
  domain: speech
  minLevel: 6
  texts: |
    Nettoyage qui écoute le ronflement de fond pendant les silences, puis l'enlève de tout l'enregistrement.
    Méthode qui mesure le bruit de fond quand personne ne parle, puis le retranche du son, fréquence par fréquence.
    Technique de débruitage qui retire du module ou de la puissance de chaque trame une estimation moyenne du bruit. Le signal est reconstruit avec la phase bruitée.
    Elle suppose un bruit additif, décorrélé et lentement variable. Les fluctuations autour de la moyenne laissent des pics isolés, entendus comme un bruit musical ; surestimer le bruit et imposer un plancher les atténue, au prix d'une distorsion de la parole.
  formalism: |
    |Ŝ|² = max(|Y|² − α B, β B)
    B : puissance estimée du bruit
    α : surestimation ; β : plancher
  references: |
    Boll | Suppression of Acoustic Noise in Speech Using Spectral Subtraction | 1979
  related: [filtre de Wiener, rehaussement de la parole, masque temps-fréquence]
- headword: masque temps-fréquence
  english: time-frequency mask
  domain: speech
  minLevel: 6
  texts: |
    Pochoir posé sur l'image d'un son pour ne garder que les morceaux d'une seule voix.
    Grille de coefficients qui indique, pour chaque instant et chaque hauteur, quelle part d'un mélange sonore il faut conserver.
    Matrice de gains multipliée terme à terme par la transformée à court terme d'un mélange pour en extraire une source. Ses valeurs sont binaires, réelles ou complexes.
    La version binaire repose sur la parcimonie de la parole, une seule source dominant la plupart des cases. Un gain réel positif conserve la phase du mélange, ce qui plafonne la qualité ; un gain complexe non borné permet en principe une reconstruction exacte.
  formalism: |
    Ŝ(t, f) = M(t, f) × Y(t, f)
    Y : mélange ; M : masque
  related: [séparation de sources, filtre de Wiener, transformée de Fourier à court terme]
- headword: réponse impulsionnelle de salle
  english: room impulse response
  domain: speech
  acronym: RIR
  minLevel: 6
  texts: |
    Trace de tous les échos qu'on entend dans une pièce après un seul claquement de mains.
    Enregistrement de la façon dont une pièce prolonge un son très bref, qui permet ensuite d'y simuler n'importe quelle voix.
    Filtre linéaire décrivant la propagation entre une source et un microphone dans un local. Il comprend le trajet direct, les premières réflexions et une queue de réverbération diffuse.
    Elle ne vaut que pour des positions fixes et se mesure par balayage sinusoïdal ; on en déduit le temps de décroissance de 60 dB. La méthode des sources images en simule pour augmenter les données, mais néglige diffusion et diffraction.
  formalism: |
    y = h ∗ s + b
    h : réponse ; s : source ; b : bruit
  references: |
    Allen et Berkley | Image Method for Efficiently Simulating Small-Room Acoustics | 1979
  related: [déréverbération, convolution, annulation d'écho]
- headword: modèle acoustique
  english: acoustic model
  domain: speech
  minLevel: 5
  texts: |
    Partie d'un programme d'écoute qui devine quels sons de la langue viennent d'être prononcés.
    Composant d'un système de reconnaissance vocale qui relie chaque instant du signal aux sons de la langue les plus probables.
    Composant qui évalue la vraisemblance des trames observées sachant une suite d'unités phonétiques. Le décodeur le combine à un lexique et à un modèle de langage.
    Dans un système hybride, un réseau remplace les mélanges de gaussiennes : ses probabilités a posteriori, divisées par les a priori des états, servent de pseudo-vraisemblances. En synthèse, le même terme désigne le module inverse, qui prédit un spectrogramme à partir du texte.
  formalism: |
    Ŵ = argmax p(X | W) P(W)
    p(X | W) : terme acoustique
    X : trames ; W : suite de mots
  references: |
    Rabiner et Juang | Fundamentals of Speech Recognition | 1993
  related: [reconnaissance automatique de la parole, lexique de prononciation, modèle de langage, triphone]
- headword: lexique de prononciation
  english: pronunciation lexicon
  domain: speech
  aliases: [dictionnaire phonétique]
  minLevel: 5
  texts: |
    Grande liste qui indique à une machine comment se dit chaque mot.
    Dictionnaire qui associe à chaque mot écrit la suite de sons correspondante, avec ses éventuelles variantes.
    Table reliant les mots d'un vocabulaire à une ou plusieurs séquences de phonèmes. Elle fait le lien entre modèle acoustique et modèle de langage dans un système modulaire.
    Un mot absent ne peut pas être reconnu, tandis que multiplier les variantes accroît les confusions, d'où leur pondération. Le français impose de traiter liaisons et schwa facultatif ; les modèles à sous-mots s'en passent, mais perdent un moyen simple d'ajouter des noms propres.
  related: [conversion graphème-phonème, modèle acoustique, alphabet phonétique international]
- headword: conversion graphème-phonème
  english: grapheme-to-phoneme conversion
  domain: speech
  acronym: G2P
  aliases: [phonétisation]
  minLevel: 5
  texts: |
    Passage des lettres aux sons, pour deviner comment lire un mot jamais vu.
    Opération qui déduit de l'orthographe d'un mot la façon de le prononcer, par exemple pour faire lire un texte à une machine.
    Prédiction d'une transcription phonétique à partir d'une forme écrite, par règles ou par modèle de séquences. Elle complète le lexique pour les mots inconnus.
    L'alignement entre lettres et sons n'est pas biunivoque, et la difficulté dépend de la transparence de l'orthographe. Les homographes hétérophones, comme « couvent », et les liaisons exigent le contexte de la phrase ; noms propres et emprunts concentrent les erreurs.
  references: |
    Bisani et Ney | Joint-Sequence Models for Grapheme-to-Phoneme Conversion | 2008
  related: [lexique de prononciation, phonème, synthèse vocale]
- headword: alignement forcé
  english: forced alignment
  domain: speech
  minLevel: 6
  texts: |
    Recherche du moment exact où est dit chaque mot d'un texte déjà connu, comme pour un karaoké.
    Opération qui cale une transcription déjà disponible sur son enregistrement, en donnant le début et la fin de chaque mot ou son.
    Calcul des frontières temporelles des unités d'une transcription connue. L'algorithme de Viterbi cherche le meilleur chemin d'un modèle acoustique dans un graphe restreint à ce texte.
    Une transcription inexacte produit des frontières fausses sans nécessairement faire échouer le calcul, et les longs fichiers demandent des points d'ancrage. Les sorties en pics d'un modèle CTC situent moins bien les limites des phonèmes que les modèles de Markov cachés.
  related: [modèle acoustique, déformation temporelle dynamique, algorithme de Viterbi, sous-titrage automatique]
- headword: déformation temporelle dynamique
  english: dynamic time warping
  domain: speech
  acronym: DTW
  minLevel: 5
  category: distance
  texts: |
    Façon de comparer deux mots dits à des vitesses différentes, en étirant l'un comme un élastique.
    Méthode qui mesure la ressemblance de deux signaux en ralentissant ou en accélérant certains passages pour les faire coïncider au mieux.
    Algorithme de programmation dynamique qui trouve l'alignement monotone de coût minimal entre deux séquences. Le coût cumulé sert de dissimilarité tolérante aux variations de rythme.
    Le calcul est en O(nm), réduit par une bande de Sakoe-Chiba qui interdit aussi les alignements dégénérés. Le résultat ne respecte pas l'inégalité triangulaire ; soft-DTW remplace le minimum par une version lissée pour obtenir une perte différentiable.
  formalism: |
    Dᵢ,ⱼ = d(xᵢ, yⱼ) + min(Dᵢ₋₁,ⱼ, Dᵢ,ⱼ₋₁, Dᵢ₋₁,ⱼ₋₁)
    d : coût local ; D : coût cumulé
  references: |
    Sakoe et Chiba | Dynamic Programming Algorithm Optimization for Spoken Word Recognition | 1978
  related: [programmation dynamique, alignement forcé, classification temporelle connexionniste]
- headword: classification temporelle connexionniste
  english: connectionist temporal classification
  domain: speech
  acronym: CTC
  minLevel: 6
  category: loss
  texts: |
    Façon d'apprendre à écrire ce qu'on entend sans savoir à quel instant tombe chaque lettre.
    Méthode d'entraînement où un réseau propose une lettre ou un blanc à chaque instant, avant qu'on fusionne les répétitions et retire les blancs.
    Perte qui somme les probabilités de tous les alignements monotones entre trames et transcription, grâce à un symbole blanc. Elle se calcule par un algorithme avant-arrière, sans segmentation préalable.
    Les sorties sont supposées indépendantes sachant l'entrée, ce qui permet un décodage parallèle mais rend utile un modèle de langage externe. Il faut au moins autant de trames que de symboles, plus un blanc entre deux symboles identiques consécutifs.
  formalism: |
    L = −log ∑ₐ ∏ₜ p(aₜ | x), pour B(a) = y
    B : fusionne les répétitions, puis ôte les blancs
  references: |
    Graves et al. | Connectionist Temporal Classification: Labelling Unsegmented Sequence Data with Recurrent Neural Networks | 2006
  related: [transducteur neuronal, alignement forcé, Deep Speech]
- headword: transducteur neuronal
  english: RNN transducer
  domain: speech
  acronym: RNN-T
  minLevel: 7
  category: architecture
  texts: |
    Programme qui choisit sans cesse entre écouter encore et écrire une lettre, en se rappelant les précédentes.
    Modèle de transcription qui combine le son entendu et le texte déjà écrit pour décider d'ajouter un symbole ou d'attendre la suite.
    Architecture formée d'un encodeur acoustique, d'un prédicteur conditionné par les symboles émis et d'un réseau de jonction. Un symbole blanc fait avancer le temps, ce qui autorise le décodage en flux.
    Il lève l'indépendance conditionnelle de la CTC tout en marginalisant sur les alignements monotones. Le tenseur de sortie, de taille T × U × V, rend l'entraînement gourmand en mémoire ; sans régularisation, un modèle causal tend à retarder ses émissions.
  formalism: |
    p(k | t, u) = softmax(J(fₜ, gᵤ))ₖ
    fₜ : encodeur ; gᵤ : prédicteur ; J : jonction
  references: |
    Graves | Sequence Transduction with Recurrent Neural Networks | 2012
  related: [classification temporelle connexionniste, reconnaissance vocale en flux, Conformer]
- headword: transducteur fini pondéré
  english: weighted finite-state transducer
  domain: speech
  acronym: WFST
  minLevel: 7
  texts: |
    Plan de chemins à péage, où chaque étape lit un son et peut écrire un mot.
    Graphe dont chaque flèche lit un symbole, en écrit un autre et porte un coût, utilisé pour passer des sons aux phrases.
    Automate dont les transitions portent une entrée, une sortie et un poids pris dans un demi-anneau. La composition réunit en un seul graphe de décodage modèles phonétiques, lexique et grammaire.
    Dans le demi-anneau tropical, décoder revient à chercher un plus court chemin. Déterminisation, poussée des poids et minimisation accélèrent la recherche, mais la première n'est pas toujours possible : les homophones imposent des symboles de désambiguïsation.
  formalism: |
    graphe de décodage = H ∘ C ∘ L ∘ G
    H : états cachés ; C : contexte phonétique
    L : lexique ; G : modèle de langage
  references: |
    Mohri et al. | Weighted Finite-State Transducers in Speech Recognition | 2002
  related: [treillis de mots, Kaldi, lexique de prononciation]
- headword: treillis de mots
  english: word lattice
  domain: speech
  minLevel: 6
  texts: |
    Schéma de toutes les phrases entre lesquelles une machine hésite après avoir écouté quelqu'un.
    Graphe qui rassemble les transcriptions plausibles d'un enregistrement, chaque chemin formant une phrase possible avec son score.
    Graphe orienté acyclique des hypothèses conservées par un décodeur, dont les arcs portent des mots et des scores acoustiques et linguistiques. Il est bien plus compact qu'une liste des N meilleures phrases.
    Il sert à la réévaluation par un modèle de langage plus riche, aux scores de confiance et à l'entraînement discriminant. Son taux d'erreur oracle borne le gain possible ; un modèle à historique illimité oblige à dédoubler les nœuds ou à fusionner approximativement les contextes.
  related: [transducteur fini pondéré, reconnaissance automatique de la parole, modèle de langage]
- headword: reconnaissance vocale en flux
  english: streaming speech recognition
  domain: speech
  minLevel: 6
  category: audio-task
  texts: |
    Écriture des mots par une machine pendant que tu parles, sans attendre la fin de ta phrase.
    Transcription produite au fur et à mesure que le son arrive, avec un très court retard, par exemple pour des sous-titres en direct.
    Décodage incrémental de la parole, avec un contexte futur nul ou borné. Il associe un encodeur causal ou par blocs à un alignement monotone et émet des hypothèses partielles.
    Un calcul plus rapide que le temps réel ne suffit pas : la latence inclut l'anticipation et le retard d'émission appris. Réduire le contexte augmente les erreurs et l'instabilité des résultats partiels ; une seconde passe non causale peut corriger le texte final.
  related: [reconnaissance automatique de la parole, transducteur neuronal, dictée vocale, sous-titrage automatique]
- headword: détection de fin d'énoncé
  english: endpointing
  domain: speech
  minLevel: 6
  category: audio-task
  texts: |
    Fait de deviner que tu as terminé de parler, et que tu ne fais pas juste une pause.
    Décision par laquelle un assistant vocal juge que la demande est terminée et qu'il peut cesser d'écouter pour répondre.
    Détermination en ligne de l'instant où l'utilisateur a achevé son intervention. Elle combine durée du silence, prosodie et complétude du texte, là où la détection d'activité ne constate que l'absence de voix.
    Un délai court tronque les hésitations et les numéros dictés, un délai long ralentit le dialogue ; on rapporte donc taux de coupure et quantiles de latence. Un seuil unique pénalise les personnes qui bégaient ; le décodeur peut aussi prédire un jeton de fin.
  related: [détection d'activité vocale, tour de parole, reconnaissance vocale en flux]
- headword: restauration de la ponctuation
  english: punctuation restoration
  domain: speech
  minLevel: 5
  texts: |
    Ajout des points et des virgules dans un texte qu'une machine a écrit d'une traite.
    Étape qui replace virgules, points et points d'interrogation dans une transcription brute, pour la rendre lisible.
    Étiquetage de séquence qui prédit, après chaque mot transcrit, le signe éventuel à insérer, souvent avec les majuscules. Il s'appuie sur le texte et parfois sur les pauses et l'intonation.
    L'absence de signe domine, d'où une évaluation par score F1 pour chaque classe, et la virgule fait peu consensus entre annotateurs. Un modèle appris sur de l'écrit tolère mal les disfluences ; sans acoustique, une question de forme déclarative reste ambiguë.
  related: [normalisation inverse du texte, prosodie, reconnaissance automatique de la parole]
- headword: normalisation inverse du texte
  english: inverse text normalization
  domain: speech
  acronym: ITN
  minLevel: 6
  texts: |
    Réécriture de mots dictés avec des chiffres et des signes : « vingt euros » devient « 20 € ».
    Étape qui remet les nombres, les dates et les unités d'une transcription sous leur forme écrite habituelle, au lieu de toutes lettres.
    Conversion de la forme verbalisée d'un énoncé en sa forme écrite conventionnelle, après reconnaissance de la parole. Elle fait le chemin opposé au prétraitement de la synthèse vocale.
    Le découpage est ambigu, « quatre vingt dix » pouvant noter un ou plusieurs nombres, et les conventions varient selon le pays. Un modèle neuronal libre risque d'altérer une valeur ; on le limite donc souvent à choisir parmi les sorties de transducteurs finis.
  related: [restauration de la ponctuation, dictée vocale, transducteur fini pondéré]
- headword: adaptation au locuteur
  english: speaker adaptation
  domain: speech
  minLevel: 6
  texts: |
    Réglage d'une machine pour qu'elle s'habitue à ta voix et à ton accent.
    Ajustement d'un système de parole à une personne précise, à partir de quelques enregistrements, afin de mieux la comprendre ou l'imiter.
    Modification d'un modèle générique, ou de ses entrées, pour réduire l'écart avec une voix donnée. Elle emploie transformations linéaires, estimation a posteriori, plongement auxiliaire ou ajustement fin.
    MLLR partage une transformation affine entre gaussiennes et se contente de peu de données, tandis que l'estimation MAP ne déplace que les composantes observées. Sans supervision, les erreurs d'une première transcription se renforcent ; limiter les paramètres ajustés contient le surapprentissage.
  formalism: |
    μ′ = A μ + b (MLLR)
    μ : moyenne d'une gaussienne du modèle
  references: |
    Leggetter et Woodland | Maximum Likelihood Linear Regression for Speaker Adaptation of Continuous Density Hidden Markov Models | 1995
  related: [plongement de locuteur, modèle acoustique, ajustement fin, clonage de voix]
- headword: plongement de locuteur
  english: speaker embedding
  domain: speech
  aliases: [empreinte vocale]
  minLevel: 6
  texts: |
    Liste de nombres qui fait le portrait d'une voix, quels que soient les mots prononcés.
    Résumé numérique d'une voix, construit pour que deux enregistrements de la même personne donnent des résultats proches.
    Vecteur de dimension fixe qui représente l'identité vocale d'un énoncé de durée quelconque. Il sert à la vérification, au regroupement des voix et au conditionnement de la synthèse.
    Il s'apprend généralement par classification de milliers d'identités avec une marge angulaire, puis se compare par cosinus. Il code aussi canal, langue et émotion, devient instable sur les extraits très courts et permet d'identifier une personne, ce qui impose de le protéger.
  related: [x-vecteur, i-vecteur, vérification du locuteur, plongement]
- headword: i-vecteur
  english: i-vector
  domain: speech
  minLevel: 7
  texts: |
    Petite liste de nombres qui dit en quoi un enregistrement s'écarte d'une voix moyenne.
    Résumé statistique d'un enregistrement, mis au point vers 2010, qui décrit en quelques centaines de nombres son écart à un modèle général des voix.
    Facteur latent de faible dimension qui explique le décalage des moyennes d'un mélange de gaussiennes pour un énoncé. Un unique sous-espace, dit de variabilité totale, y mêle locuteur et canal.
    La matrice s'estime sans étiquettes par espérance-maximisation, et l'on retient la moyenne a posteriori du facteur. La compensation du canal est reportée sur une analyse discriminante ou une PLDA ; ignorer l'incertitude de l'estimation pénalise les énoncés courts.
  formalism: |
    M = m + T w, avec w ∼ N(0, I)
    M, m : supervecteurs de l'énoncé et du monde
    T : matrice de variabilité totale
  references: |
    Dehak et al. | Front-End Factor Analysis for Speaker Verification | 2011
  related: [x-vecteur, plongement de locuteur, modèle du monde universel]
- headword: x-vecteur
  english: x-vector
  domain: speech
  minLevel: 7
  texts: |
    Portrait chiffré d'une voix, pris à l'intérieur d'un programme entraîné à reconnaître des milliers de personnes.
    Résumé d'une voix, proposé en 2018, que l'on extrait d'une couche interne d'un réseau entraîné à distinguer de nombreuses personnes.
    Plongement de locuteur issu d'un réseau à retards temporels, dont les sorties par trame sont agrégées en moyenne et en écart type. Le réseau est entraîné à classer des identités.
    Supervisé, il tire mieux parti que l'i-vecteur de l'augmentation par bruit et réverbération. La recette initiale extrait 512 valeurs de la première couche suivant l'agrégation et les compare par PLDA ; ECAPA-TDNN y ajoute attention et agrégation multi-échelle.
  references: |
    Snyder et al. | X-Vectors: Robust DNN Embeddings for Speaker Recognition | 2018
  related: [i-vecteur, plongement de locuteur, vérification du locuteur]
- headword: modèle du monde universel
  english: universal background model
  domain: speech
  acronym: UBM
  minLevel: 7
  texts: |
    Portrait de la voix de tout le monde, auquel on compare celle d'une personne précise.
    Description statistique de la parole en général, apprise sur de nombreuses personnes, qui sert de point de comparaison pour vérifier une identité.
    Grand mélange de gaussiennes indépendant du locuteur, qui représente l'hypothèse d'un imposteur dans un rapport de vraisemblance. Le modèle de chaque personne en est dérivé par adaptation a posteriori.
    N'adapter que les moyennes conserve la correspondance entre composantes, ce qui permet un calcul rapide sur les plus probables et la construction de supervecteurs. Sa population et ses canaux doivent refléter l'usage ; il fournit aussi les statistiques d'extraction des i-vecteurs.
  formalism: |
    score = log p(X | locuteur) − log p(X | UBM)
  references: |
    Reynolds et al. | Speaker Verification Using Adapted Gaussian Mixture Models | 2000
  related: [i-vecteur, vérification du locuteur, adaptation au locuteur]
- headword: entraînement invariant par permutation
  english: permutation invariant training
  domain: speech
  acronym: PIT
  minLevel: 7
  texts: |
    Façon de noter une machine qui démêle des voix, sans la punir si elle les rend dans le désordre.
    Méthode d'apprentissage qui essaie toutes les façons d'associer les voix séparées aux voix attendues et ne retient que la meilleure.
    Critère qui calcule la perte sous l'affectation la plus favorable entre sorties et sources de référence. Il lève l'ambiguïté d'ordre propre à la séparation de locuteurs quelconques.
    L'énumération coûte N!, mais une perte additive permet l'algorithme hongrois en O(N³). Choisir l'affectation par trame laisse les voix changer de sortie ; la fixer sur l'énoncé entier impose leur continuité, sans résoudre le cas d'un nombre de sources inconnu.
  formalism: |
    L = min_σ ∑ᵢ ℓ(ŝᵢ, s_σ(i))
    σ : permutation des N sources
  references: |
    Yu et al. | Permutation Invariant Training of Deep Models for Speaker-Independent Multi-talker Speech Separation | 2017
  related: [séparation de sources, segmentation et regroupement en locuteurs, effet cocktail party]
- headword: SpecAugment
  english: SpecAugment
  domain: speech
  minLevel: 6
  texts: |
    Astuce qui cache des bandes sur l'image d'un son, pour habituer la machine à comprendre malgré les trous.
    Technique d'entraînement de Google qui efface au hasard des instants et des plages de fréquences, pour rendre la reconnaissance vocale plus robuste.
    Augmentation de données appliquée directement au spectrogramme Mel, par masquage de bandes fréquentielles, masquage de blocs de trames et déformation du temps. La transcription reste inchangée.
    Elle s'applique à la volée sans audio supplémentaire ; la déformation, la moins utile des trois opérations, est souvent omise. Des masques forts font passer du surapprentissage au sous-apprentissage et appellent des modèles plus grands, entraînés plus longtemps.
  references: |
    Park et al. | SpecAugment: A Simple Data Augmentation Method for Automatic Speech Recognition | 2019
  related: [augmentation de données, spectrogramme Mel, dropout]
- headword: synthèse par concaténation
  english: concatenative synthesis
  domain: speech
  minLevel: 5
  texts: |
    Façon de faire parler une machine en collant bout à bout des morceaux de vraie voix.
    Méthode qui fabrique une phrase en assemblant de courts fragments puisés dans les enregistrements d'une même personne.
    Technique de génération de parole qui raccorde des unités enregistrées, diphones ou segments plus longs. La sélection d'unités minimise la somme d'un coût de cible et d'un coût de raccord.
    La meilleure suite se trouve par l'algorithme de Viterbi. Le timbre est naturel tant que la base couvre le contexte demandé, mais les lacunes causent des discontinuités audibles ; changer de voix ou de style exige de nouveaux enregistrements.
  formalism: |
    min ∑ᵢ cible(tᵢ, uᵢ) + ∑ᵢ raccord(uᵢ₋₁, uᵢ)
    tᵢ : unité voulue ; uᵢ : unité choisie
  references: |
    Hunt et Black | Unit Selection in a Concatenative Speech Synthesis System Using a Large Speech Database | 1996
  related: [synthèse vocale, diphone, synthèse paramétrique statistique]
- headword: synthèse par formants
  english: formant synthesis
  domain: speech
  minLevel: 6
  texts: |
    Ancienne façon de fabriquer une voix de robot en réglant un bourdonnement, sans aucun enregistrement.
    Méthode qui crée une voix en faisant passer un son artificiel dans des résonateurs, réglés par des règles pour imiter voyelles et consonnes.
    Génération de parole par une source périodique ou bruitée excitant des résonateurs, dont fréquences et largeurs de bande suivent des règles. Elle modélise le résultat acoustique et non les organes.
    Le synthétiseur de Klatt associe une branche en cascade, adaptée aux voyelles, à une branche parallèle pour les bruits de friction. Peu naturelle, la voix reste intelligible à très haut débit, et le contrôle séparé des paramètres sert aux expériences de perception.
  references: |
    Klatt | Software for a Cascade/Parallel Formant Synthesizer | 1980
  related: [formant, modèle source-filtre, synthèse articulatoire, synthèse vocale]
- headword: synthèse articulatoire
  english: articulatory synthesis
  domain: speech
  minLevel: 6
  texts: |
    Fabrication d'une voix en imitant dans l'ordinateur les mouvements de la langue et des lèvres.
    Méthode qui produit de la parole en simulant les organes de la bouche et de la gorge, ainsi que l'air qui les traverse.
    Génération de parole par un modèle physique de l'appareil phonatoire. Les positions des organes définissent la géométrie du conduit vocal, dans lequel on calcule la propagation acoustique.
    La coarticulation y découle de la dynamique des gestes, mais leur commande est difficile à estimer, l'inversion depuis le son n'étant pas univoque. Les données d'IRM ou d'articulographie sont rares et la turbulence reste approchée ; l'intérêt est surtout scientifique et clinique.
  related: [conduit vocal, synthèse par formants, coarticulation, synthèse vocale]
- headword: synthèse paramétrique statistique
  english: statistical parametric speech synthesis
  domain: speech
  acronym: SPSS
  minLevel: 6
  texts: |
    Façon de faire parler une machine à partir de réglages moyens, appris en écoutant une personne.
    Méthode qui apprend à prévoir la hauteur, la durée et le timbre de chaque son, puis reconstruit la voix à partir de ces valeurs.
    Génération de parole où un modèle probabiliste, classiquement de Markov caché, prédit spectre, fondamentale et durées à partir du texte. Un vocodeur convertit ces trajectoires en signal.
    Les contraintes sur les dérivées rendent continues les trajectoires de vraisemblance maximale. Compacte et facile à adapter, la voix est étouffée par le surlissage, que la variance globale corrige en partie, et rendue bourdonnante par une excitation simplifiée.
  references: |
    Zen et al. | Statistical Parametric Speech Synthesis | 2009
  related: [synthèse vocale, vocodeur, synthèse par concaténation]
- headword: synthèse vocale expressive
  english: expressive speech synthesis
  domain: speech
  minLevel: 5
  category: audio-task
  texts: |
    Fabrication d'une voix qui met le ton : joyeuse, triste ou chuchotée.
    Production d'une parole artificielle capable de rendre une émotion ou un style, par exemple pour raconter une histoire.
    Génération de parole dont la prosodie et la qualité de voix sont contrôlées au-delà du texte. Le style est donné par une étiquette, un extrait de référence ou une description.
    Jetons de style et variables latentes captent la variation non expliquée par le texte, mais laissent fuir le contenu ou l'identité de la référence. Un score de naturel sur phrases isolées ne mesure pas l'adéquation du ton au contexte.
  references: |
    Wang et al. | Style Tokens: Unsupervised Style Modeling, Control and Transfer in End-to-End Speech Synthesis | 2018
  related: [synthèse vocale, prosodie, SSML]
- headword: algorithme de Griffin-Lim
  english: Griffin-Lim algorithm
  domain: speech
  minLevel: 6
  texts: |
    Recette qui retrouve un son à partir de son image, par une suite d'allers-retours, sans rien apprendre.
    Méthode de 1984 qui reconstruit un son depuis son spectrogramme, en devinant par corrections successives le décalage de chaque vibration.
    Procédure itérative d'estimation de la phase à partir du seul module d'une transformée à court terme. Elle alterne resynthèse, nouvelle analyse et rétablissement du module imposé.
    L'écart quadratique entre modules ne croît jamais, mais la contrainte non convexe exclut toute garantie d'optimum global. Des dizaines d'itérations laissent souvent un timbre métallique, surtout sur un spectrogramme prédit ; un terme d'inertie accélère la convergence.
  formalism: |
    x ← STFT⁻¹(A ⊙ exp(i arg STFT(x)))
    A : module imposé
  references: |
    Griffin et Lim | Signal Estimation from Modified Short-Time Fourier Transform | 1984
  related: [vocodeur, transformée de Fourier à court terme, Tacotron]
- headword: SSML
  english: Speech Synthesis Markup Language
  domain: speech
  minLevel: 5
  texts: |
    Petites consignes glissées dans un texte pour dire à une voix artificielle où ralentir ou faire une pause.
    Langage à balises qui indique à une voix de synthèse comment lire un texte : pauses, vitesse, hauteur ou prononciation.
    Format XML normalisé par le W3C pour piloter un synthétiseur de parole. Ses éléments break, prosody, phoneme et say-as règlent silences, intonation, prononciation et lecture des nombres.
    La norme laisse le rendu acoustique à l'appréciation du moteur, si bien qu'un même document ne sonne pas partout de la même façon. Les voix neuronales n'en respectent souvent qu'un sous-ensemble, complété d'extensions propriétaires ; tout texte inséré doit être échappé.
  related: [synthèse vocale, prosodie, synthèse vocale expressive]
- headword: codec audio neuronal
  english: neural audio codec
  domain: speech
  minLevel: 6
  texts: |
    Programme qui a appris à réduire un son en une courte suite de numéros, puis à le refaire.
    Système de compression appris, qui transforme un son en une suite de codes très compacte et sait le reconstituer à partir d'eux.
    Auto-encodeur de forme d'onde à goulot quantifié, entraîné avec des pertes spectrales et antagonistes. Ses codes discrets permettent une transmission à bas débit et servent de jetons aux modèles génératifs.
    SoundStream et EnCodec offrent plusieurs débits en variant le nombre de quantificateurs résiduels. Le décodeur resynthétise des détails plausibles plutôt qu'exacts et se dégrade hors de son domaine ; la meilleure reconstruction ne donne pas forcément les jetons les plus faciles à prédire.
  formalism: |
    débit = r × Q × log₂ K bits/s
    r : trames par seconde ; Q : dictionnaires
    K : entrées par dictionnaire
  references: |
    Zeghidour et al. | SoundStream: An End-to-End Neural Audio Codec | 2021
  related: [quantification vectorielle résiduelle, modèle de langage audio, vocodeur, auto-encodeur]
- headword: quantification vectorielle résiduelle
  english: residual vector quantization
  domain: speech
  acronym: RVQ
  minLevel: 7
  texts: |
    Façon de décrire un son par étapes : un premier numéro grossier, puis d'autres qui corrigent ce qui manque.
    Codage en plusieurs étages, où chacun choisit dans son catalogue l'élément qui corrige le mieux l'erreur laissée par les précédents.
    Approximation d'un vecteur par une somme de mots de code, chaque dictionnaire codant l'erreur de l'étage précédent. Q dictionnaires de K entrées offrent jusqu'à K puissance Q combinaisons.
    L'encodage glouton ne coûte que Q × K comparaisons, sans être optimal. Omettre aléatoirement les derniers étages à l'entraînement rend le débit variable ; les codes inutilisés doivent être réinitialisés, et la dépendance entre étages complique leur prédiction en parallèle.
  formalism: |
    r₀ = x ; rᵢ = rᵢ₋₁ − qᵢ(rᵢ₋₁)
    x̂ = ∑ᵢ qᵢ(rᵢ₋₁)
    qᵢ : plus proche mot du dictionnaire i
  related: [codec audio neuronal, quantification vectorielle, MusicGen]
- headword: modèle de langage audio
  english: audio language model
  domain: speech
  minLevel: 6
  texts: |
    Programme qui devine la suite d'un son, comme d'autres devinent la suite d'une phrase écrite.
    Système qui découpe la parole ou la musique en petites unités et apprend à prévoir les suivantes, pour prolonger un extrait ou y répondre.
    Modèle génératif de séquences de jetons sonores, issus d'un codec ou d'un encodeur autosupervisé. Il conserve voix, intonation et bruits, que perd une transcription.
    AudioLM hiérarchise des jetons dits sémantiques, pour la cohérence à long terme, et des jetons acoustiques, pour la fidélité. Les séquences sont bien plus longues que le texte équivalent et le sens s'apprend plus lentement, d'où l'initialisation par un modèle textuel.
  references: |
    Borsos et al. | AudioLM: a Language Modeling Approach to Audio Generation | 2022
  related: [codec audio neuronal, modèle de langage, VALL-E, Moshi]
- headword: dialogue en duplex intégral
  english: full-duplex dialogue
  domain: speech
  minLevel: 6
  texts: |
    Conversation où la machine continue d'écouter pendant qu'elle parle, si bien qu'on peut la couper.
    Échange oral dans lequel un système écoute et parle en même temps, ce qui permet interruptions et petits signes d'approbation.
    Mode d'interaction vocale où les flux entrant et sortant sont traités simultanément, sans alternance imposée. Le système décide en continu de parler, de se taire ou d'acquiescer.
    Il faut annuler l'écho de sa propre voix, calculer chaque trame en temps réel et distinguer interruption, acquiescement et parole adressée à un tiers. L'apprentissage demande des conversations à canaux séparés, rares ; après une coupure, l'historique doit refléter ce qui a réellement été entendu.
  related: [tour de parole, Moshi, annulation d'écho, détection de fin d'énoncé]
- headword: Whisper
  english: Whisper
  domain: speech
  minLevel: 4
  texts: |
    Programme d'OpenAI qui écrit ce qu'il entend dans des dizaines de langues.
    Modèle de transcription publié librement par OpenAI en 2022, qui reconnaît près de cent langues et peut les traduire en anglais.
    Transformeur encodeur-décodeur d'OpenAI, entraîné à l'origine sur 680 000 heures d'audio faiblement supervisé. Des jetons spéciaux indiquent langue, tâche et horodatage sur des fenêtres de trente secondes.
    La diversité des données lui donne une bonne robustesse sans ajustement, très inégale selon les langues. Son décodeur autorégressif peut inventer du texte sur les silences ou boucler, et le conditionnement sur la fenêtre précédente propage ces erreurs ; il n'est pas conçu pour le flux.
  references: |
    Radford et al. | Robust Speech Recognition via Large-Scale Weak Supervision | 2022
  related: [reconnaissance automatique de la parole, traduction de la parole, wav2vec 2.0]
- headword: wav2vec 2.0
  english: wav2vec 2.0
  domain: speech
  minLevel: 6
  texts: |
    Programme de Facebook qui s'exerce à retrouver un bout de voix caché parmi plusieurs propositions.
    Modèle de Facebook, publié en 2020, qui apprend d'abord sur des enregistrements sans texte, puis à transcrire avec très peu d'exemples.
    Modèle autosupervisé qui encode la forme d'onde par convolutions, en masque des segments et les contextualise par un transformeur. Une perte contrastive lui fait reconnaître le bon latent quantifié parmi des distracteurs.
    Les dictionnaires sont appris conjointement par Gumbel-softmax, avec une perte de diversité contre leur effondrement. Un ajustement CTC sur dix minutes transcrites suffit sur LibriSpeech, mais avec un modèle de langage externe et des dizaines de milliers d'heures de préentraînement du même domaine.
  references: |
    Baevski et al. | wav2vec 2.0: A Framework for Self-Supervised Learning of Speech Representations | 2020
  related: [HuBERT, apprentissage autosupervisé, classification temporelle connexionniste]
- headword: HuBERT
  english: HuBERT
  domain: speech
  aliases: [Hidden-Unit BERT]
  minLevel: 6
  texts: |
    Programme qui range les sons de la voix en familles, puis s'exerce à deviner la famille des passages cachés.
    Modèle de Facebook, publié en 2021, qui invente ses propres catégories de sons et apprend à les prédire là où la parole est masquée.
    Modèle de parole autosupervisé qui prédit, sur des trames masquées, des pseudo-étiquettes obtenues hors ligne par k-moyennes. Une entropie croisée y remplace la perte contrastive de wav2vec 2.0.
    Les premières cibles viennent de MFCC, les suivantes d'une couche intermédiaire du modèle précédent : leur cohérence importe plus que leur justesse. Ses unités, à 50 par seconde, sont surtout phonétiques, bien qu'on les qualifie de sémantiques dans les modèles de langage audio.
  references: |
    Hsu et al. | HuBERT: Self-Supervised Speech Representation Learning by Masked Prediction of Hidden Units | 2021
  related: [wav2vec 2.0, BERT, k-moyennes, modèle de langage audio]
- headword: Conformer
  english: Conformer
  domain: speech
  minLevel: 6
  category: architecture
  texts: |
    Programme d'écoute qui fait attention à la fois aux sons tout proches et à la phrase entière.
    Réseau de Google pour la reconnaissance vocale, publié en 2020, qui combine des filtres pour les détails et l'attention pour le contexte lointain.
    Encodeur de parole dont chaque bloc place une auto-attention puis un module convolutif entre deux demi-couches à propagation avant. Il capte ainsi dépendances globales et motifs locaux.
    Le module convolutif associe une porte linéaire et une convolution en profondeur, et l'attention emploie des positions relatives. Son coût quadratique motive un sous-échantillonnage initial ; l'usage en flux impose des convolutions causales et un contexte d'attention limité.
  references: |
    Gulati et al. | Conformer: Convolution-augmented Transformer for Speech Recognition | 2020
  related: [transformeur, transducteur neuronal, convolution séparable en profondeur]
- headword: Deep Speech
  english: Deep Speech
  domain: speech
  minLevel: 6
  texts: |
    Programme de l'entreprise Baidu qui a appris à passer directement des sons aux lettres.
    Système de reconnaissance vocale présenté par Baidu en 2014, où un seul grand réseau écrit les lettres, sans dictionnaire de prononciation.
    Système de transcription de bout en bout de Baidu, fondé sur un réseau récurrent qui prédit des caractères à partir de spectrogrammes. Il est entraîné par CTC et décodé avec un modèle de n-grammes.
    Sa robustesse vient de l'échelle : des milliers d'heures, du bruit superposé et un entraînement sur plusieurs processeurs graphiques. Sa couche bidirectionnelle exclut le flux ; la deuxième version, plus profonde, traite aussi le mandarin, et Mozilla en a dérivé un moteur libre.
  references: |
    Hannun et al. | Deep Speech: Scaling up end-to-end speech recognition | 2014
  related: [classification temporelle connexionniste, réseau de neurones récurrent, reconnaissance automatique de la parole]
- headword: WaveNet
  english: WaveNet
  domain: speech
  minLevel: 6
  category: architecture
  texts: |
    Programme de DeepMind qui fabrique une voix en dessinant sa vibration point après point.
    Modèle de DeepMind, publié en 2016, qui génère un son une mesure à la fois, des milliers de fois par seconde de parole.
    Modèle autorégressif de forme d'onde, bâti sur des convolutions causales dilatées à portes. Il prédit la loi de chaque échantillon, quantifié sur 256 niveaux par loi µ dans l'original.
    Son champ récepteur ne couvre que quelques centaines de millisecondes : sans conditionnement linguistique, il produit un babil. L'entraînement est parallèle mais la génération séquentielle ; Parallel WaveNet le distille dans un flot autorégressif inverse pour dépasser le temps réel.
  formalism: |
    p(x | c) = ∏ₜ p(xₜ | x₁, …, xₜ₋₁, c)
    c : conditionnement
  references: |
    van den Oord et al. | WaveNet: A Generative Model for Raw Audio | 2016
  related: [vocodeur, convolution dilatée, PixelCNN, HiFi-GAN]
- headword: Tacotron
  english: Tacotron
  domain: speech
  minLevel: 6
  category: architecture
  texts: |
    Programme de Google qui a appris à lire à voix haute en suivant les lettres une à une.
    Modèle de synthèse vocale de Google, publié en 2017, qui transforme peu à peu les lettres d'un texte en image du son.
    Modèle séquence à séquence à attention qui prédit un spectrogramme de façon autorégressive à partir de caractères. Le signal est reconstruit par Griffin-Lim dans la première version, par WaveNet dans la seconde.
    L'alignement s'apprend sans durées annotées, mais rien n'en garantit la monotonie, d'où des mots sautés ou répétés. Le dropout du préréseau empêche le décodeur de s'appuyer seulement sur la trame précédente ; la seconde version adopte une attention sensible à la position.
  references: |
    Wang et al. | Tacotron: Towards End-to-End Speech Synthesis | 2017
  related: [FastSpeech, synthèse vocale, WaveNet, algorithme de Griffin-Lim]
- headword: FastSpeech
  english: FastSpeech
  domain: speech
  minLevel: 6
  category: architecture
  texts: |
    Programme qui décide d'abord combien dure chaque son, puis prépare toute la phrase parlée d'un coup.
    Modèle de synthèse vocale de Microsoft et de l'université du Zhejiang, qui prévoit la durée des sons pour calculer toute la phrase en parallèle.
    Modèle non autorégressif qui produit un spectrogramme Mel en répétant chaque représentation de phonème selon une durée prédite. Cet alignement explicite évite presque tous les sauts et répétitions, et permet de régler le débit.
    La première version tire durées et cibles distillées d'un enseignant autorégressif. La seconde emploie un alignement forcé et se conditionne sur la hauteur et l'énergie pour réduire l'ambiguïté ; la régression déterministe tend néanmoins à lisser le spectre et la prosodie.
  references: |
    Ren et al. | FastSpeech: Fast, Robust and Controllable Text to Speech | 2019
  related: [Tacotron, VITS, synthèse vocale, alignement forcé]
- headword: HiFi-GAN
  english: HiFi-GAN
  domain: speech
  minLevel: 7
  category: architecture
  texts: |
    Programme qui change vite l'image d'un son en voix, après s'être exercé à tromper plusieurs juges.
    Modèle de 2020 qui convertit rapidement un spectrogramme en son, entraîné contre des réseaux chargés de repérer les défauts de ses vibrations.
    Vocodeur antagoniste non autorégressif qui suréchantillonne un spectrogramme Mel par convolutions transposées. Il est jugé par des discriminateurs multi-périodes et multi-échelles.
    Le signal est replié en tableaux selon les périodes premières 2, 3, 5, 7 et 11 pour en examiner la structure périodique. Une perte L1 sur le spectrogramme et un appariement de caractéristiques stabilisent l'entraînement ; BigVGAN y ajoute activations périodiques et filtrage antirepliement.
  references: |
    Kong et al. | HiFi-GAN: Generative Adversarial Networks for Efficient and High Fidelity Speech Synthesis | 2020
  related: [vocodeur, réseau antagoniste génératif, WaveNet, VITS]
- headword: VITS
  english: VITS
  domain: speech
  minLevel: 7
  category: architecture
  texts: |
    Programme d'un seul tenant qui lit un texte à voix haute, avec un rythme un peu différent chaque fois.
    Modèle de synthèse vocale de 2021 qui va du texte au son en un seul réseau et tire au sort de légères variations de rythme.
    Auto-encodeur variationnel conditionnel qui génère directement la forme d'onde à partir de phonèmes. Il associe flots normalisants, entraînement antagoniste et prédicteur stochastique de durées.
    Une recherche d'alignement monotone par programmation dynamique dispense de durées annotées. Le décodeur, repris de HiFi-GAN, s'entraîne sur de courts segments latents ; l'apprentissage conjoint évite l'écart entre spectrogrammes prédits et réels propre aux systèmes en deux étapes.
  references: |
    Kim et al. | Conditional Variational Autoencoder with Adversarial Learning for End-to-End Text-to-Speech | 2021
  related: [HiFi-GAN, FastSpeech, Tacotron, synthèse vocale]
- headword: VALL-E
  english: VALL-E
  domain: speech
  minLevel: 6
  texts: |
    Programme de Microsoft qui imite une voix après l'avoir écoutée trois secondes.
    Modèle présenté par Microsoft en 2023, qui lit un texte avec la voix d'une personne inconnue à partir d'un extrait de trois secondes.
    Modèle de Microsoft qui traite la synthèse vocale comme la prédiction de jetons de codec, conditionnée par des phonèmes et un court prompt sonore. Il clone ainsi une voix sans ajustement.
    Entraîné sur 60 000 heures de livres audio anglais, il prédit le premier niveau d'EnCodec de façon autorégressive, puis les sept autres niveau par niveau. Il reproduit aussi l'acoustique du prompt ; faute d'alignement explicite, il omet ou répète parfois des mots.
  references: |
    Wang et al. | Neural Codec Language Models are Zero-Shot Text to Speech Synthesizers | 2023
  related: [clonage de voix, modèle de langage audio, codec audio neuronal]
- headword: MusicGen
  english: MusicGen
  domain: speech
  minLevel: 6
  texts: |
    Programme de Meta qui compose un petit morceau d'après une description ou un air sifflé.
    Modèle publié par Meta en 2023, qui crée un extrait instrumental à partir d'un texte et peut suivre une mélodie fournie.
    Transformeur autorégressif de Meta qui génère de la musique en un seul étage, sous forme de jetons EnCodec. Il est conditionné par un texte et, en option, par un chromagramme.
    Ses quatre flux de codes à 50 Hz sont décalés d'un pas chacun, factorisation approchée qui évite de quadrupler la séquence. Ne garder que la classe de hauteur dominante limite la copie de la référence ; l'entraînement sur trente secondes borne la structure à long terme.
  references: |
    Copet et al. | Simple and Controllable Music Generation | 2023
  related: [génération de musique, modèle de langage audio, quantification vectorielle résiduelle]
- headword: Moshi
  english: Moshi
  domain: speech
  minLevel: 6
  texts: |
    Programme créé à Paris en 2024, avec qui l'on bavarde à voix haute presque sans attendre.
    Modèle de conversation orale publié en 2024 par le laboratoire français Kyutai, capable d'écouter et de parler en même temps.
    Modèle parole-texte de Kyutai qui représente en flux parallèles sa propre voix et celle de l'utilisateur, sans tours explicites. Il prédit le texte de ses paroles juste avant les jetons audio correspondants.
    Le codec causal Mimi fournit 12,5 trames par seconde, dont le premier niveau est distillé d'un modèle autosupervisé. Un transformeur temporel de sept milliards de paramètres précède un petit transformeur parcourant les niveaux ; la latence théorique annoncée est de 160 ms.
  references: |
    Défossez et al. | Moshi: a speech-text foundation model for real-time dialogue | 2024
  related: [dialogue en duplex intégral, modèle de langage audio, codec audio neuronal]
- headword: Siri
  english: Siri
  domain: speech
  minLevel: 2
  texts: |
    Voix des appareils d'Apple, à qui l'on peut demander l'heure ou d'appeler quelqu'un.
    Assistant vocal d'Apple, intégré à l'iPhone en 2011, qui répond à des questions et lance des actions sur demande.
    Assistant personnel issu de l'institut SRI International et racheté par Apple en 2010. Il relie reconnaissance de la parole, interprétation de la demande et appel aux fonctions des applications.
    Il descend du projet CALO, financé par la DARPA. Son déclenchement repose sur une cascade, d'un petit détecteur toujours actif à un modèle plus exact ; l'écoute d'extraits par des sous-traitants, révélée en 2019, a montré l'enjeu des activations involontaires.
  related: [assistant vocal, Alexa, mot de réveil]
- headword: Alexa
  english: Alexa
  domain: speech
  minLevel: 2
  texts: |
    Voix des enceintes d'Amazon, qui met de la musique ou donne la météo quand on l'appelle.
    Assistant vocal lancé par Amazon en 2014 avec l'enceinte Echo, qui répond aux questions et pilote des objets de la maison.
    Service d'assistance vocale d'Amazon, conçu pour l'écoute à distance et extensible par des applications tierces appelées skills. Le mot de réveil est détecté sur l'appareil, la requête traitée en ligne.
    La captation lointaine associe antenne de microphones, formation de voies et annulation d'écho. Dans le modèle classique, chaque skill déclare intentions, attributs et exemples d'énoncés ; des noms d'invocation phonétiquement proches et les faux réveils posent des problèmes de sécurité et de vie privée.
  related: [assistant vocal, Siri, mot de réveil, antenne de microphones]
- headword: Kaldi
  english: Kaldi
  domain: speech
  minLevel: 6
  category: software
  texts: |
    Boîte à outils gratuite de 2011, pour construire pièce par pièce une machine qui écrit ce qu'elle entend.
    Logiciel libre de recherche en reconnaissance vocale, lancé autour de Daniel Povey et fourni avec des recettes complètes d'entraînement.
    Boîte à outils en C++ pour la reconnaissance de la parole, fondée sur les transducteurs finis pondérés. Elle entraîne des modèles de Markov cachés à mélanges de gaussiennes ou hybrides neuronaux.
    Ses recettes enchaînent des alignements de plus en plus fins avant des modèles entraînés par information mutuelle maximale sans treillis. Sous licence Apache 2.0 et appuyé sur OpenFst, il a aussi diffusé les x-vecteurs ; le projet k2 en prolonge les idées avec des automates différentiables.
  references: |
    Povey et al. | The Kaldi Speech Recognition Toolkit | 2011
  related: [transducteur fini pondéré, SpeechBrain, modèle acoustique]
- headword: Praat
  english: Praat
  domain: speech
  minLevel: 5
  category: software
  texts: |
    Logiciel gratuit venu des Pays-Bas, qui permet de regarder une voix à l'écran et de la mesurer.
    Logiciel libre de phonétique créé à l'université d'Amsterdam, qui affiche, mesure et annote des enregistrements de parole.
    Outil d'analyse phonétique de Paul Boersma et David Weenink, qui estime fondamentale, formants et intensité. Ses fichiers TextGrid portent des annotations alignées sur plusieurs niveaux.
    Son langage de script automatise les mesures, et la resynthèse par PSOLA permet de manipuler hauteur et durée. Les résultats dépendent de la plage de fondamentale et du plafond des formants, à régler selon la voix et à publier avec les mesures.
  related: [formant, fréquence fondamentale, alignement forcé, spectrogramme]
- headword: SpeechBrain
  english: SpeechBrain
  domain: speech
  minLevel: 6
  category: software
  texts: |
    Boîte à outils gratuite de 2021, pour apprendre aux machines à transcrire, reconnaître ou nettoyer des voix.
    Bibliothèque libre en Python, lancée en 2021 autour de l'institut Mila, qui réunit des modèles pour de nombreuses tâches sur la parole.
    Boîte à outils fondée sur PyTorch qui couvre transcription, reconnaissance du locuteur, rehaussement et séparation. Elle fournit des recettes reproductibles et des modèles préentraînés.
    Une classe Brain organise la boucle d'entraînement, tandis que des fichiers HyperPyYAML déclarent hyperparamètres et objets. Ces fichiers pouvant instancier du code, ils se traitent comme des programmes ; son modèle ECAPA-TDNN sert souvent d'extracteur de plongements de locuteur.
  references: |
    Ravanelli et al. | SpeechBrain: A General-Purpose Speech Toolkit | 2021
  related: [Kaldi, PyTorch, plongement de locuteur]
- headword: LibriSpeech
  english: LibriSpeech
  domain: speech
  minLevel: 6
  category: dataset
  texts: |
    Collection de livres lus à voix haute en anglais, pour apprendre aux machines à écrire ce qu'elles entendent.
    Collection d'environ mille heures de livres audio anglais accompagnés de leur texte, publiée en 2015 pour la reconnaissance vocale.
    Corpus de parole lue tiré du projet LibriVox, échantillonné à 16 kHz, avec 960 heures d'entraînement. Ses jeux d'évaluation sont divisés en parties clean et other.
    La division repose sur le taux d'erreur d'un système initial par locuteur, non sur un bruit ajouté. Presque saturé, il prédit mal les résultats en conversation ; ses textes du domaine public peuvent en outre figurer dans le corpus des modèles de langage.
  references: |
    Panayotov et al. | Librispeech: An ASR Corpus Based on Public Domain Audio Books | 2015
  related: [Common Voice, TIMIT, Switchboard, reconnaissance automatique de la parole]
- headword: Common Voice
  english: Common Voice
  domain: speech
  minLevel: 5
  category: dataset
  texts: |
    Grande collecte où des volontaires du monde entier offrent leur voix en lisant des phrases.
    Projet lancé par Mozilla en 2017, où des bénévoles enregistrent et vérifient des phrases dans plus de cent langues.
    Corpus multilingue participatif de parole lue, constitué par Mozilla sous licence CC0. Chaque extrait est validé par des votes et peut porter des métadonnées déclarées d'âge, de genre et d'accent.
    Les volumes sont très inégaux entre langues et entre contributeurs, et une même phrase peut être lue plusieurs fois : les partitions doivent séparer locuteurs et textes. Le corpus évoluant par versions, un score n'est comparable qu'à version et normalisation identiques.
  references: |
    Ardila et al. | Common Voice: A Massively-Multilingual Speech Corpus | 2020
  related: [LibriSpeech, corpus, reconnaissance automatique de la parole]
- headword: TIMIT
  english: TIMIT
  domain: speech
  minLevel: 6
  category: dataset
  texts: |
    Ancienne collection de phrases lues par des Américains, où chaque petit son a été repéré.
    Collection de phrases lues par 630 Américains et découpées son par son, créée notamment par Texas Instruments et le MIT.
    Corpus de 6 300 énoncés lus, couvrant huit régions dialectales des États-Unis, avec transcriptions phonétiques alignées dans le temps. Il sert à évaluer reconnaissance et segmentation de phonèmes.
    Le protocole usuel replie les 61 étiquettes sur 39 classes et écarte les deux phrases communes à tous les locuteurs. Avec environ cinq heures d'audio propre et un test principal de 192 énoncés, les petits écarts entre systèmes sont peu significatifs.
  related: [phonème, LibriSpeech, alignement forcé]
- headword: VoxCeleb
  english: VoxCeleb
  domain: speech
  minLevel: 6
  category: dataset
  texts: |
    Collection d'interviews de vedettes, pour apprendre aux machines à reconnaître qui parle.
    Collection d'extraits d'entretiens de personnes connues, tirés de YouTube par l'université d'Oxford pour étudier la reconnaissance des voix.
    Corpus audiovisuel de reconnaissance du locuteur en conditions non contrôlées, étiqueté automatiquement par reconnaissance faciale. Sa première édition compte 1 251 personnes, la seconde plus de 6 000.
    La synchronie entre lèvres et son vérifie que le visage identifié est bien celui qui parle. On entraîne couramment sur la seconde édition et teste sur la première ; biais démographiques, indices de session et absence de consentement en limitent la portée.
  references: |
    Nagrani et al. | VoxCeleb: A Large-Scale Speaker Identification Dataset | 2017
  related: [vérification du locuteur, reconnaissance du locuteur, x-vecteur]
- headword: AudioSet
  english: AudioSet
  domain: speech
  minLevel: 6
  category: dataset
  texts: |
    Immense collection de bruits de toutes sortes, réunie par Google : rires, moteurs, aboiements, guitares.
    Collection d'environ deux millions d'extraits YouTube de dix secondes, publiée par Google en 2017, où sont notés les sons entendus.
    Jeu de données multi-étiquette d'événements sonores, couvrant 527 classes organisées en ontologie. Les annotations signalent la présence d'un son dans l'extrait, sans en donner les instants.
    Parole et musique dominent une distribution à longue traîne, et beaucoup d'étiquettes manquent ; l'évaluation moyenne la précision par classe. Seuls identifiants et caractéristiques étant distribués, les vidéos disparues font varier les copies ; un sous-ensemble a reçu des annotations temporelles.
  references: |
    Gemmeke et al. | Audio Set: An Ontology and Human-Labeled Dataset for Audio Events | 2017
  related: [détection d'événements sonores, classification de scènes sonores, ontologie]
- headword: Switchboard
  english: Switchboard
  domain: speech
  minLevel: 6
  category: dataset
  texts: |
    Collection de discussions au téléphone entre des Américains qui ne se connaissaient pas.
    Collection d'environ 2 400 conversations téléphoniques en anglais, enregistrées au début des années 1990 puis transcrites.
    Corpus de parole conversationnelle téléphonique d'environ 260 heures, collecté par Texas Instruments et échantillonné à 8 kHz. Deux inconnus y discutent d'un sujet imposé, sur des canaux séparés.
    Il est aussi annoté en disfluences et en actes de dialogue. Les annonces de parité avec l'humain, entre 5 et 6 % d'erreur sur le test Hub5 2000, sont à nuancer : la plupart des locuteurs de ce test figurent dans l'entraînement.
  references: |
    Godfrey et al. | SWITCHBOARD: Telephone Speech Corpus for Research and Development | 1992
  related: [parole spontanée, disfluence, LibriSpeech]
