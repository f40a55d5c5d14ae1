- headword: traitement de la parole
  english: speech processing
  domain: speech
  minLevel: 4
  texts: |
    Ensemble des techniques qui permettent aux machines d'écouter des voix, de les modifier et d'en fabriquer.
    Domaine qui étudie la voix par le calcul, pour reconnaître les mots, identifier qui parle, améliorer le son ou faire parler une machine.
    Discipline consacrée à l'analyse, au codage, à la reconnaissance et à la synthèse du signal vocal. Elle associe traitement du signal, phonétique et apprentissage automatique.
    Un même signal entremêle contenu linguistique, locuteur, prosodie et canal : ce qui est information pour une tâche est nuisance pour une autre. Il n'est quasi stationnaire que sur quelques dizaines de millisecondes et ne marque pas les frontières entre les mots.
  references: |
    Rabiner et Schafer | Digital Processing of Speech Signals | 1978
  related: [traitement du signal, reconnaissance automatique de la parole, synthèse vocale]
- headword: traitement du signal
  english: signal processing
  domain: speech
  minLevel: 4
  texts: |
    Art de nettoyer et d'étudier des mesures qui varient, comme un son ou les battements du cœur.
    Science qui analyse et transforme des grandeurs variables, sons, ondes radio ou mesures, pour en extraire l'information et réduire les parasites.
    Discipline qui étudie la représentation, le filtrage, l'estimation et la compression de fonctions porteuses d'information. Ses outils de base sont l'échantillonnage, la convolution et l'analyse de Fourier.
    Les exponentielles complexes sont fonctions propres des systèmes linéaires invariants, que leur réponse impulsionnelle caractérise entièrement. Les résultats classiques supposent souvent la stationnarité ; représentations temps-fréquence, filtres adaptatifs et modèles appris prennent le relais lorsqu'elle fait défaut.
  formalism: |
    y = h ∗ x ⇔ Y(f) = H(f) X(f)
    h : réponse impulsionnelle du filtre
  references: |
    Oppenheim et Schafer | Discrete-Time Signal Processing | 1989
  related: [traitement de la parole, traitement d'images, spectre, convolution]
- headword: microphone
  english: microphone
  domain: speech
  aliases: [micro]
  minLevel: 1
  category: sensor
  texts: |
    Petit appareil qui capte les sons, comme une oreille pour un téléphone ou un robot.
    Capteur dont la fine membrane vibre avec l'air et transforme ainsi le son en un signal électrique.
    Transducteur qui convertit les variations de pression acoustique en tension, par effet capacitif, électrodynamique ou piézoélectrique. Il se caractérise par sa sensibilité, sa réponse en fréquence et sa directivité.
    Sa dynamique s'étend du bruit propre à la saturation, et les modèles directifs renforcent les graves à courte distance. Sa réponse agit comme un filtre de canal : un modèle entraîné avec un seul appareil peut en apprendre la signature et mal se transférer.
  related: [capteur, antenne de microphones, forme d'onde]
- headword: forme d'onde
  english: waveform
  domain: speech
  minLevel: 3
  texts: |
    Dessin en zigzag qui montre comment un son vibre, instant après instant.
    Courbe qui représente la vibration d'un son au cours du temps, telle qu'on la voit dans un logiciel d'enregistrement.
    Représentation temporelle d'un signal, donnant sa valeur instantanée. En audio numérique, c'est la suite brute des échantillons, avant toute analyse en fréquences.
    Elle conserve la phase, contrairement à un spectrogramme d'amplitude, mais compte des dizaines de milliers de valeurs par seconde. Deux tracés très différents peuvent sonner à l'identique, ce qui fait de l'erreur par échantillon un médiocre critère de synthèse.
  related: [amplitude, spectrogramme, fréquence d'échantillonnage, spectre]
- headword: fréquence
  english: frequency
  domain: speech
  minLevel: 3
  texts: |
    Nombre de vibrations en une seconde : plus il y en a, plus le son est aigu.
    Nombre de fois qu'un phénomène se répète par seconde, mesuré en hertz ; l'oreille humaine entend environ de 20 à 20 000 hertz.
    Inverse de la période d'un phénomène périodique. Cette grandeur physique se distingue de la hauteur perçue, dont chaque octave correspond à un doublement du nombre de hertz.
    Une observation de durée T ne sépare, par analyse de Fourier, que des composantes distantes d'environ 1/T. Pour un signal modulé, on définit une valeur instantanée par la dérivée de la phase du signal analytique, interprétable seulement s'il n'a qu'une composante.
  formalism: |
    f = 1 / T
    f en hertz ; T : période en secondes
  related: [fréquence fondamentale, amplitude, spectre, fréquence d'échantillonnage]
- headword: amplitude
  english: amplitude
  domain: speech
  minLevel: 3
  texts: |
    Taille d'une vibration : plus elle est grande, plus le son est fort.
    Écart maximal d'une vibration par rapport à sa position de repos, dont dépend la force du son entendu.
    Mesure de l'étendue des oscillations d'un signal, donnée en valeur de crête ou en valeur efficace. La puissance transportée est proportionnelle à son carré.
    Le rapport entre crête et valeur efficace, ou facteur de crête, vaut √2 pour une sinusoïde et bien davantage pour la parole. Normaliser les crêtes n'égalise donc pas la sonie ; dépasser la pleine échelle écrête le signal et crée des composantes parasites.
  formalism: |
    x(t) = A sin(2π f t + φ)
    valeur efficace = A / √2
  related: [décibel, fréquence, forme d'onde]
- headword: décibel
  english: decibel
  domain: speech
  acronym: dB
  minLevel: 3
  texts: |
    Unité qui dit si un bruit est fort : environ 30 pour un chuchotement, 100 pour un concert.
    Unité de niveau sonore dont l'échelle augmente de dix chaque fois que la puissance du son est multipliée par dix.
    Unité logarithmique exprimant un rapport de puissances par dix fois son logarithme décimal. Doubler la puissance ajoute environ 3 unités ; doubler l'amplitude en ajoute environ 6.
    Un niveau absolu exige une référence : 20 µPa dans l'air pour le dB SPL, la pleine échelle pour le dBFS. Les gains en cascade s'additionnent, mais pas les niveaux de sources indépendantes, dont il faut sommer les puissances.
  formalism: |
    L = 10 log₁₀(P / P₀) = 20 log₁₀(A / A₀)
    P : puissance ; A : amplitude
  related: [amplitude, rapport signal sur bruit, psychoacoustique]
- headword: fréquence d'échantillonnage
  english: sampling rate
  domain: speech
  aliases: [taux d'échantillonnage]
  minLevel: 4
  texts: |
    Nombre de fois par seconde où un ordinateur mesure un son pour l'enregistrer.
    Nombre de mesures prises chaque seconde pour numériser un son, par exemple 44 100 sur un disque compact.
    Cadence à laquelle un signal continu est converti en valeurs discrètes. Sa moitié borne la bande représentable ; elle vaut 8 kHz en téléphonie classique et souvent 16 kHz en reconnaissance vocale.
    La réduire exige un filtrage passe-bas préalable, et l'augmenter ne restitue pas la bande perdue. Un modèle alimenté à une autre cadence que celle de son entraînement reçoit des durées et des fréquences faussées, souvent sans qu'aucune erreur ne soit signalée.
  formalism: |
    x[n] = x(n / fₑ)
    fréquence de Nyquist = fₑ / 2
  related: [théorème d'échantillonnage, repliement de spectre, fréquence]
- headword: commande vocale
  english: voice command
  domain: speech
  minLevel: 2
  texts: |
    Ordre donné à un appareil en parlant, comme « allume la lumière ».
    Instruction prononcée à voix haute, qu'un appareil reconnaît et exécute sans qu'on ait à le toucher.
    Mode d'interaction qui associe un énoncé bref à une action d'un répertoire défini. Il repose sur une grammaire restreinte ou sur une classification directe du signal.
    Un vocabulaire fermé permet un traitement embarqué, mais force toute entrée vers un ordre connu en l'absence de classe de rejet. Reconnaître l'ordre n'authentifie pas son auteur : les actions sensibles demandent une confirmation ou un contrôle distinct.
  related: [assistant vocal, mot de réveil, détection de mots-clés parlés, dictée vocale]
- headword: dictée vocale
  english: voice dictation
  domain: speech
  aliases: [saisie vocale]
  minLevel: 2
  texts: |
    Façon d'écrire un message en parlant, sans taper sur le clavier.
    Fonction qui écrit les phrases d'un utilisateur à mesure qu'il les prononce, pour rédiger un document sans clavier.
    Application de la reconnaissance de la parole à la saisie de texte, à grand vocabulaire et avec un locuteur coopératif. Elle gère ponctuation, mise en forme et corrections.
    Le système doit distinguer contenu et instructions, le mot « point » pouvant être l'un ou l'autre. L'adaptation au lexique du métier réduit les erreurs sur les termes rares ; le gain réel de temps dépend surtout de l'effort de relecture et de correction.
  related: [reconnaissance automatique de la parole, commande vocale, normalisation inverse du texte]
- headword: sous-titrage automatique
  english: automatic captioning
  domain: speech
  minLevel: 2
  texts: |
    Affichage, par une machine, des paroles d'un film en bas de l'écran.
    Création par un programme du texte qui accompagne une vidéo au rythme des paroles, utile aux personnes sourdes ou malentendantes.
    Production d'une transcription horodatée et découpée en blocs lisibles à l'écran. Elle ajoute à la reconnaissance de la parole la ponctuation, la segmentation et la synchronisation.
    Les limites de longueur de ligne et de vitesse de lecture peuvent imposer de condenser le propos, ce que le taux d'erreur sur les mots pénalise à tort. En direct, latence et stabilité s'opposent ; l'accessibilité demande aussi d'indiquer locuteurs et bruits significatifs.
  related: [reconnaissance automatique de la parole, alignement forcé, reconnaissance vocale en flux]
- headword: traduction de la parole
  english: speech translation
  domain: speech
  aliases: [traduction vocale]
  minLevel: 3
  category: audio-task
  texts: |
    Travail d'une machine qui écoute quelqu'un et redit ses phrases dans une autre langue.
    Conversion automatique de propos tenus à l'oral dans une langue en un texte ou une voix dans une autre.
    Tâche qui associe à un énoncé oral son équivalent dans une langue cible. Une cascade enchaîne transcription et traduction automatique, tandis qu'un modèle direct se passe de texte intermédiaire.
    La cascade profite de données abondantes, mais propage les erreurs et perd la prosodie ; l'approche directe manque de corpus parallèles. En simultané, une politique décide quand écouter et quand émettre, et les différences d'ordre des mots imposent un compromis entre délai et qualité.
  related: [traduction automatique, reconnaissance automatique de la parole, Whisper]
- headword: serveur vocal interactif
  english: interactive voice response
  domain: speech
  acronym: SVI
  aliases: [IVR]
  minLevel: 3
  texts: |
    Voix enregistrée qui répond au téléphone et propose des choix : tapez 1, tapez 2.
    Standard téléphonique automatique qui guide l'appelant dans des menus, par les touches ou par la voix, pour le renseigner ou l'orienter.
    Système de dialogue téléphonique qui diffuse des messages et interprète des tonalités DTMF ou des réponses parlées. Son déroulement suit généralement un automate, que l'on peut décrire en VoiceXML.
    Bande étroite et écho compliquent la reconnaissance, surtout si l'appelant peut interrompre les messages. Le taux d'appels traités sans conseiller confond réussites et abandons ; il doit être complété par une mesure de résolution et par un transfert après échecs répétés.
  related: [commande vocale, assistant vocal, compréhension de la parole]
- headword: compréhension de la parole
  english: spoken language understanding
  domain: speech
  acronym: SLU
  minLevel: 5
  category: audio-task
  texts: |
    Fait, pour une machine, de saisir ce que veut une personne qui parle, au-delà des mots entendus.
    Tâche qui tire d'une phrase prononcée la demande et ses détails, par exemple régler un réveil pour sept heures.
    Extraction d'une représentation sémantique à partir d'un énoncé oral, typiquement une intention et des attributs. Elle opère sur une transcription ou directement sur le signal.
    Les erreurs de transcription touchent surtout les entités rares, qui portent justement le sens ; exploiter plusieurs hypothèses en limite l'effet. Les modèles de bout en bout accèdent à la prosodie, mais demandent de l'audio annoté et généralisent mal aux valeurs inédites.
  related: [reconnaissance automatique de la parole, assistant vocal, commande vocale]
- headword: détection d'activité vocale
  english: voice activity detection
  domain: speech
  acronym: VAD
  minLevel: 5
  category: audio-task
  texts: |
    Repérage des moments où quelqu'un parle et de ceux où personne ne dit rien.
    Tâche qui sépare, dans un enregistrement, les passages parlés des silences et des bruits, sans chercher à comprendre les mots.
    Classification binaire de chaque trame en parole ou non-parole, d'après l'énergie, des indices spectraux ou un petit réseau. Elle évite de transmettre ou de transcrire les segments inutiles.
    Un seuil d'énergie échoue à faible rapport signal sur bruit et coupe les consonnes sourdes ; hystérésis et temporisation lissent les décisions. Les omissions sont irrécupérables en aval, tandis que les fausses alarmes peuvent faire halluciner un transcripteur génératif.
  references: |
    Sohn et al. | A Statistical Model-Based Voice Activity Detection | 1999
  related: [détection de fin d'énoncé, segmentation et regroupement en locuteurs, voisement]
- headword: détection de mots-clés parlés
  english: keyword spotting
  domain: speech
  acronym: KWS
  minLevel: 5
  category: audio-task
  texts: |
    Fait de guetter quelques mots précis dans tout ce qu'on entend, en ignorant les autres.
    Tâche qui repère certains termes choisis d'avance dans un flux sonore, sans avoir besoin d'écrire tout ce qui est dit.
    Repérage des occurrences d'un petit ensemble de termes dans un signal continu. Elle couvre le mot de réveil d'un appareil comme la recherche dans des archives sonores.
    Les cibles étant très rares, on mesure le taux de faux rejets à nombre fixé de fausses alarmes par heure. Une cascade concilie veille à faible consommation et vérification plus coûteuse ; les termes courts ou phonétiquement proches de mots courants sont les plus difficiles.
  references: |
    Warden | Speech Commands: A Dataset for Limited-Vocabulary Speech Recognition | 2018
  related: [mot de réveil, commande vocale, détection d'activité vocale]
- headword: segmentation et regroupement en locuteurs
  english: speaker diarization
  domain: speech
  aliases: [diarisation]
  minLevel: 5
  category: audio-task
  texts: |
    Découpage d'une conversation enregistrée pour savoir qui parle à quel moment.
    Tâche qui découpe un enregistrement selon les voix et rassemble les passages d'une même personne, sans connaître son nom.
    Attribution d'étiquettes anonymes aux intervalles de parole d'un enregistrement, le nombre de participants étant souvent inconnu. La chaîne classique extrait des plongements sur de courts segments, puis les partitionne.
    Un partitionnement simple n'attribue qu'une voix par instant et manque les chevauchements, que traitent les modèles entraînés avec invariance par permutation. Le taux d'erreur, calculé après appariement optimal des étiquettes, dépend fortement de la tolérance accordée aux frontières.
  formalism: |
    DER = (omis + ajouté + confondu) / total
    termes exprimés en durées de parole
  related: [reconnaissance du locuteur, plongement de locuteur, tour de parole, détection d'activité vocale]
- headword: vérification du locuteur
  english: speaker verification
  domain: speech
  aliases: [authentification vocale]
  minLevel: 5
  category: audio-task
  texts: |
    Contrôle qui écoute ta voix pour savoir si tu es bien la personne que tu prétends être.
    Comparaison d'une voix à celle qui a été enregistrée pour une personne, afin d'accepter ou de refuser l'identité annoncée.
    Test d'hypothèse décidant si deux enregistrements proviennent de la même personne, avec ou sans texte imposé. C'est une comparaison un contre un, là où l'identification choisit parmi plusieurs candidats.
    Le score, cosinus ou rapport de vraisemblance PLDA, doit être calibré pour fixer un seuil selon les coûts d'erreur. Énoncés courts et changements de canal dégradent le taux d'égale erreur, lequel ne dit rien de la résistance aux voix synthétiques.
  formalism: |
    accepter si log(p(x | H₁) / p(x | H₀)) > τ
    H₁ : même locuteur ; H₀ : autre locuteur
  related: [reconnaissance du locuteur, plongement de locuteur, usurpation vocale]
- headword: conversion de voix
  english: voice conversion
  domain: speech
  minLevel: 5
  category: audio-task
  texts: |
    Trucage qui garde ce que tu as dit, mais le fait sonner comme si un autre parlait.
    Transformation d'un enregistrement pour qu'il semble prononcé par une autre personne, sans en changer les mots.
    Modification de l'identité vocale d'un énoncé source vers celle d'une cible, à contenu linguistique constant. Contrairement à la synthèse vocale, son entrée est un signal de parole.
    Sans corpus parallèle, on sépare contenu et locuteur par un goulot d'information ou des unités autosupervisées. Trop large, le goulot laisse fuir le timbre source ; trop étroit, il nuit à l'intelligibilité. Rythme et accent d'origine subsistent souvent.
  references: |
    Stylianou et al. | Continuous Probabilistic Transform for Voice Conversion | 1998
  related: [clonage de voix, anonymisation de la voix, timbre]
- headword: rehaussement de la parole
  english: speech enhancement
  domain: speech
  aliases: [débruitage de la parole]
  minLevel: 5
  category: audio-task
  texts: |
    Nettoyage d'un enregistrement pour mieux entendre la voix malgré le vent ou les voitures.
    Traitement qui atténue les bruits autour d'une voix pour la rendre plus claire, par exemple pendant un appel.
    Estimation d'un signal vocal propre à partir d'une observation bruitée ou dégradée. Elle procède par filtrage statistique, masquage temps-fréquence ou prédiction directe de la forme d'onde.
    Réduire le bruit introduit des distorsions : une meilleure qualité perçue n'implique ni une meilleure intelligibilité ni moins d'erreurs de transcription. Le temps réel impose un modèle causal, et les approches génératives peuvent inventer des phonèmes lorsque le signal est très dégradé.
  formalism: |
    y(t) = s(t) + b(t)
    s : parole à estimer ; b : bruit
  references: |
    Loizou | Speech Enhancement: Theory and Practice | 2007
  related: [séparation de sources, soustraction spectrale, filtre de Wiener, déréverbération]
- headword: séparation de sources
  english: source separation
  domain: speech
  minLevel: 5
  category: audio-task
  texts: |
    Démêlage de sons mélangés, par exemple pour obtenir d'un côté le chant, de l'autre la guitare.
    Tâche qui retrouve chaque voix ou chaque instrument sur sa propre piste à partir d'un enregistrement où tout est mêlé.
    Estimation de plusieurs signaux à partir de leurs seuls mélanges. Elle est dite aveugle si le procédé de mélange est inconnu, et sous-déterminée s'il y a moins de capteurs que de signaux.
    Pour un mélange instantané inversible, l'indépendance suffit à l'identification, à l'ordre et à l'échelle près, si une composante au plus est gaussienne. Le cas monocanal exige des a priori, de non-négativité ou appris ; l'entraînement sur des mélanges artificiels se transfère imparfaitement aux scènes réelles.
  formalism: |
    x(t) = A s(t) (mélange instantané)
    s : sources ; A : matrice de mélange
  related: [effet cocktail party, rehaussement de la parole, masque temps-fréquence, entraînement invariant par permutation]
- headword: effet cocktail party
  english: cocktail party effect
  domain: speech
  minLevel: 4
  texts: |
    Capacité à suivre ce que dit un ami dans une cantine où tout le monde parle.
    Faculté humaine de concentrer son écoute sur une seule voix au milieu de nombreuses conversations, difficile à reproduire pour une machine.
    Phénomène d'attention auditive sélective, étudié par Colin Cherry en 1953. L'auditeur isole un flux de parole grâce à sa direction, à sa hauteur, à son timbre et au contexte.
    On distingue le masquage énergétique, dû au recouvrement dans la cochlée, du masquage informationnel, dû à la confusion entre voix audibles. Le flux ignoré reste partiellement traité, puisque certains auditeurs y remarquent leur propre nom ; l'écart spatial entre les sources réduit les deux masquages.
  references: |
    Cherry | Some Experiments on the Recognition of Speech, with One and with Two Ears | 1953
  related: [séparation de sources, psychoacoustique, formation de voies]
- headword: annulation d'écho
  english: acoustic echo cancellation
  domain: speech
  acronym: AEC
  minLevel: 5
  category: audio-task
  texts: |
    Procédé qui t'évite d'entendre ta propre voix revenir pendant un appel.
    Traitement qui retire de ce que capte un micro le son émis par le haut-parleur du même appareil.
    Soustraction, dans le signal du microphone, de la contribution du haut-parleur, estimée par un filtre adaptatif. À la différence de la déréverbération, elle dispose du signal émis comme référence.
    Le filtre peut diverger lorsque les deux interlocuteurs parlent à la fois, d'où un contrôle de l'adaptation. Non-linéarités du haut-parleur, dérive des horloges et changements du trajet acoustique laissent un résidu, que traite un post-filtre souvent neuronal.
  formalism: |
    e = d − wᵀx
    w ← w + μ e x / (‖x‖² + ε) (NLMS)
    d : microphone ; x : derniers échantillons émis
  related: [déréverbération, dialogue en duplex intégral, rehaussement de la parole]
- headword: déréverbération
  english: dereverberation
  domain: speech
  minLevel: 6
  category: audio-task
  texts: |
    Nettoyage d'une voix qui résonne, comme dans une église ou un gymnase.
    Traitement qui atténue les rebonds du son sur les murs, afin qu'une voix enregistrée de loin paraisse plus proche et plus nette.
    Réduction des réflexions d'une salle dans un enregistrement, généralement sans connaître sa réponse impulsionnelle. On vise surtout les réflexions tardives, qui étalent chaque phonème sur les suivants.
    La perturbation est convolutive et la réponse d'une salle rarement à phase minimale, ce qui interdit un inverse causal stable avec un seul canal. La méthode WPE soustrait une prédiction linéaire différée par bande, le délai préservant les corrélations propres à la parole.
  related: [réponse impulsionnelle de salle, annulation d'écho, rehaussement de la parole]
- headword: formation de voies
  english: beamforming
  domain: speech
  aliases: [formation de faisceaux, filtrage spatial]
  minLevel: 6
  texts: |
    Calcul qui combine plusieurs micros pour tendre l'oreille dans une seule direction.
    Technique qui décale puis additionne les signaux de plusieurs micros, afin de renforcer le son venu d'une direction et d'affaiblir les autres.
    Filtrage spatial par combinaison linéaire des canaux d'une antenne. Les poids compensent les retards de propagation de la cible ; les variantes adaptatives atténuent en outre les sources gênantes.
    Le filtre MVDR minimise la puissance du bruit sous contrainte de gain unité vers la cible. Une erreur sur le vecteur directionnel peut supprimer le signal utile, ce qu'atténue une surcharge diagonale ; des masques neuronaux servent souvent à estimer les covariances.
  formalism: |
    y = wᴴ x
    w = R⁻¹ d / (dᴴ R⁻¹ d) (MVDR)
    R : covariance du bruit ; d : vecteur directionnel
  references: |
    Van Veen et Buckley | Beamforming: A Versatile Approach to Spatial Filtering | 1988
  related: [antenne de microphones, localisation de sources sonores, rehaussement de la parole]
- headword: antenne de microphones
  english: microphone array
  domain: speech
  aliases: [réseau de microphones]
  minLevel: 5
  category: sensor
  texts: |
    Groupe de petites oreilles électroniques, placées en ligne ou en cercle, qui écoutent ensemble.
    Ensemble de capteurs de son disposés à des endroits précis, qui enregistrent en même temps, comme dans une enceinte connectée.
    Dispositif formé de plusieurs capteurs acoustiques synchronisés, de géométrie généralement connue. Les écarts de temps et de niveau entre canaux fournissent une information spatiale.
    L'ouverture, rapportée à la longueur d'onde, fixe la résolution angulaire, médiocre dans les graves pour un petit appareil. Un espacement supérieur à une demi-longueur d'onde expose au repliement spatial, et une disposition linéaire confond toutes les directions d'un même cône.
  formalism: |
    d ≤ c / (2 f_max)
    d : espacement ; c ≈ 343 m/s dans l'air
  related: [formation de voies, microphone, localisation de sources sonores]
- headword: localisation de sources sonores
  english: sound source localization
  domain: speech
  minLevel: 5
  category: audio-task
  texts: |
    Fait de trouver d'où vient un bruit, comme quand on tourne la tête vers celui qui appelle.
    Tâche qui détermine la provenance d'un son grâce aux minuscules écarts entre ses instants d'arrivée sur plusieurs micros.
    Estimation de la direction d'arrivée ou de la position d'émetteurs acoustiques à partir de signaux multicanaux. Elle exploite intercorrélations, balayage d'un faisceau ou méthodes de sous-espaces.
    GCC-PHAT blanchit l'interspectre pour affiner le pic de retard en milieu réverbérant ; MUSIC suppose moins de sources que de capteurs. En champ lointain, la distance n'est presque pas observable, et une forte réflexion peut passer pour une source.
  formalism: |
    τ = d cos θ / c (champ lointain)
    τ : retard ; d : écart entre deux micros
    θ : angle avec leur axe ; c : vitesse du son
  references: |
    Knapp et Carter | The Generalized Correlation Method for Estimation of Time Delay | 1976
  related: [antenne de microphones, formation de voies, séparation de sources]
- headword: reconnaissance des émotions dans la voix
  english: speech emotion recognition
  domain: speech
  acronym: SER
  minLevel: 4
  category: audio-task
  texts: |
    Tentative de deviner, à son ton, si quelqu'un est joyeux, triste ou en colère.
    Tâche qui estime l'humeur apparente d'une personne d'après la hauteur, la force et le rythme de sa parole.
    Prédiction d'un état affectif perçu à partir du signal de parole, sous forme de catégories ou de dimensions continues comme la valence et l'activation.
    L'acoustique renseigne mieux sur l'activation que sur la valence, qui dépend davantage des mots. Les corpus joués surestiment les performances, l'accord entre annotateurs est modeste et le transfert entre langues fragile : la sortie ne mesure pas l'état intérieur de la personne.
  related: [paralinguistique, prosodie, reconnaissance des expressions faciales]
- headword: lecture labiale automatique
  english: automatic lip reading
  domain: speech
  aliases: [reconnaissance visuelle de la parole]
  minLevel: 4
  texts: |
    Fait, pour une machine, de deviner des mots en regardant seulement la bouche bouger.
    Tâche qui retrouve ce que dit une personne à partir d'une vidéo muette de ses lèvres.
    Transcription de la parole à partir des seules images de la région buccale. Un encodeur spatio-temporel alimente un décodeur de séquences, comme en reconnaissance acoustique.
    Voisement et nasalité étant presque invisibles, des mots distincts partagent la même apparence et le modèle de langage tranche en grande partie. Les scores obtenus sur une grammaire fermée ne s'étendent pas à la parole libre ; l'apport au son est surtout net dans le bruit.
  references: |
    Chung et al. | Lip Reading Sentences in the Wild | 2017
  related: [visème, synchronisation labiale, reconnaissance automatique de la parole]
- headword: synchronisation labiale
  english: lip synchronization
  domain: speech
  aliases: [lip sync]
  minLevel: 4
  texts: |
    Fait de faire bouger la bouche d'un personnage exactement comme les mots qu'on entend.
    Technique qui anime ou retouche les lèvres d'un visage pour les accorder à une bande sonore, par exemple dans un doublage.
    Génération de mouvements de bouche cohérents, dans leur forme et leur chronologie, avec un signal de parole. Elle passe par des visèmes, des paramètres de visage 3D ou une synthèse directe des pixels.
    La coarticulation demande un contexte futur, donc de la latence, et une fermeture manquée sur une bilabiale se remarque aussitôt. Wav2Lip s'entraîne contre un juge de synchronie figé ; évaluer avec un juge de la même famille surestime la qualité.
  related: [visème, lecture labiale automatique, hypertrucage]
- headword: évaluation de la prononciation
  english: pronunciation assessment
  domain: speech
  minLevel: 4
  category: audio-task
  texts: |
    Note donnée par une machine qui écoute si tu dis bien les mots d'une langue étrangère.
    Tâche qui compare les sons produits par un apprenant à ceux qui sont attendus, pour lui signaler ses erreurs.
    Notation automatique de la justesse phonétique, de la fluidité et de la prosodie d'un énoncé. Le texte attendu est généralement aligné sur le signal, puis chaque phonème reçoit un score.
    Le score GOP approche la log-probabilité a posteriori du phonème attendu, normalisée par sa durée. Il confond erreur réelle et inadéquation du modèle acoustique, par exemple sur des voix d'enfants ; s'écarter d'un accent de référence ne signifie pas être moins intelligible.
  references: |
    Witt et Young | Phone-Level Pronunciation Scoring and Assessment for Interactive Language Learning | 2000
  related: [alignement forcé, phonème, modèle acoustique]
- headword: anonymisation de la voix
  english: voice anonymization
  domain: speech
  minLevel: 5
  category: audio-task
  texts: |
    Déguisement d'un enregistrement pour qu'on comprenne les mots sans pouvoir reconnaître qui parle.
    Transformation d'un enregistrement qui cache l'identité de la personne tout en laissant ses propos compréhensibles.
    Suppression des indices biométriques d'un signal de parole, sous contrainte d'en préserver le contenu. Une méthode courante le resynthétise avec le plongement d'un pseudo-locuteur.
    La protection se mesure contre un vérificateur réentraîné sur des signaux transformés, comme dans les campagnes VoicePrivacy ; un adversaire naïf la surestime. Un simple décalage de hauteur est réversible, et prosodie, accent ou propos eux-mêmes peuvent encore identifier la personne.
  references: |
    Tomashenko et al. | Introducing the VoicePrivacy Initiative | 2020
  related: [conversion de voix, vérification du locuteur, donnée à caractère personnel]
- headword: usurpation vocale
  english: voice spoofing
  domain: speech
  minLevel: 4
  texts: |
    Tromperie où quelqu'un se fait passer pour un autre en copiant sa voix.
    Fraude qui utilise une voix imitée, enregistrée ou fabriquée pour tromper une personne ou un contrôle d'identité.
    Attaque visant à faire accepter un imposteur par un système de vérification du locuteur ou par un auditeur. On distingue imitation, rejeu, synthèse et conversion de voix.
    Les campagnes ASVspoof séparent accès logique et accès physique, et évaluent la contre-mesure conjointement avec le vérificateur. Les détecteurs apprennent parfois des raccourcis, comme la durée des silences, et généralisent mal aux codecs et aux générateurs inédits.
  related: [vérification du locuteur, clonage de voix, hypertrucage, conversion de voix]
- headword: détection d'événements sonores
  english: sound event detection
  domain: speech
  acronym: SED
  minLevel: 5
  category: audio-task
  texts: |
    Repérage du moment où un chien aboie ou un verre se casse dans un enregistrement.
    Tâche qui reconnaît des bruits particuliers, comme une sirène ou une porte qui claque, et indique quand ils commencent et finissent.
    Prédiction de la classe et des bornes temporelles de chaque son d'un enregistrement, plusieurs pouvant se superposer. Le simple étiquetage audio, lui, n'en indique que la présence.
    Les annotations ne portant souvent que sur l'extrait entier, la localisation s'apprend en multi-instance, par agrégation de scores de trames. Les résultats dépendent du lissage et des tolérances temporelles ; la mesure PSDS intègre sur les seuils de décision.
  related: [classification de scènes sonores, AudioSet, bioacoustique]
- headword: classification de scènes sonores
  english: acoustic scene classification
  domain: speech
  minLevel: 5
  category: audio-task
  texts: |
    Fait de deviner où l'on est, gare, parc ou restaurant, rien qu'en écoutant.
    Tâche qui reconnaît le type de lieu où un enregistrement a été fait, d'après son ambiance générale.
    Attribution à un extrait audio d'une étiquette unique décrivant son environnement. Elle repose sur la texture acoustique globale, sans délimiter les événements individuels.
    Les modèles retiennent facilement la signature de l'appareil ou d'un site précis, d'où des découpages par lieu et des tests sur microphones inédits dans les campagnes DCASE. Des classes voisines, comme place publique et rue piétonne, se recouvrent intrinsèquement.
  related: [détection d'événements sonores, spectrogramme Mel, AudioSet]
- headword: empreinte audio
  english: audio fingerprint
  domain: speech
  aliases: [empreinte acoustique]
  minLevel: 4
  texts: |
    Petit résumé d'une chanson qui permet à un téléphone de retrouver son titre en quelques secondes.
    Signature compacte d'un enregistrement, que l'on compare à un catalogue pour l'identifier même à partir d'un court extrait bruité.
    Code dérivé du contenu d'un signal sonore, robuste à la compression et au bruit, et indexable à grande échelle. Il identifie un enregistrement précis, non l'œuvre ou ses reprises.
    La méthode de Shazam hache des paires de pics du spectrogramme, puis cherche de nombreuses correspondances partageant le même décalage temporel. Une faible part de pics préservés suffit ; en revanche, un changement de vitesse ou de hauteur modifie les clés.
  formalism: |
    clé = (f₁, f₂, t₂ − t₁)
    (tᵢ, fᵢ) : deux pics du spectrogramme
  references: |
    Wang | An Industrial-Strength Audio Search Algorithm | 2003
  related: [hachage perceptuel, recherche d'information musicale, spectrogramme]
- headword: génération de musique
  english: music generation
  domain: speech
  minLevel: 3
  category: audio-task
  texts: |
    Invention d'un air ou d'une chanson par une machine.
    Création automatique d'un morceau, sous forme de notes ou de son, à partir d'une description, d'un style ou d'un début de mélodie.
    Synthèse de pièces musicales par un modèle, dans le domaine symbolique des partitions ou directement en audio. Elle emploie notamment des modèles autorégressifs de jetons et la diffusion latente.
    La difficulté tient à l'étendue des échelles, de la milliseconde pour le timbre à plusieurs minutes pour la forme. Les distances entre distributions de plongements, comme la FAD, ne mesurent ni structure ni originalité ; la mémorisation d'œuvres du corpus doit être contrôlée à part.
  related: [MusicGen, MIDI, synthèse de voix chantée, IA générative]
- headword: transcription automatique de la musique
  english: automatic music transcription
  domain: speech
  acronym: AMT
  minLevel: 5
  category: audio-task
  texts: |
    Travail d'une machine qui écoute un morceau et écrit les notes jouées.
    Tâche qui convertit l'enregistrement d'un morceau en partition ou en liste de notes, avec leur hauteur et leur durée.
    Estimation des hauteurs, des débuts et des fins de notes à partir d'un signal, éventuellement polyphonique. Obtenir une partition exige en plus de quantifier le rythme et de séparer les voix.
    Les harmoniques de notes consonantes se recouvrent, d'où des erreurs d'octave et de quinte. Conditionner les trames par une détection d'attaques réduit les notes parasites ; le piano est avantagé par des corpus alignés issus d'instruments à capteurs, comme MAESTRO.
  references: |
    Benetos et al. | Automatic Music Transcription: An Overview | 2019
  related: [recherche d'information musicale, MIDI, fréquence fondamentale]
- headword: recherche d'information musicale
  english: music information retrieval
  domain: speech
  acronym: MIR
  minLevel: 6
  texts: |
    Science qui apprend aux machines à trier les chansons et à retrouver celles qui se ressemblent.
    Domaine qui extrait automatiquement des morceaux leur genre, leur tempo ou leurs accords, pour les classer, les retrouver et les recommander.
    Champ interdisciplinaire consacré à l'analyse et à l'indexation des œuvres à partir d'enregistrements, de partitions et de métadonnées. Il couvre estimation de tonalité, identification de reprises et requête par fredonnement.
    Genre, similarité et structure n'ont pas de vérité unique, ce qui plafonne les scores. La présence d'un même artiste ou album dans l'entraînement et le test les gonfle ; droits d'auteur et prédominance du répertoire occidental limitent les corpus.
  references: |
    Müller | Fundamentals of Music Processing | 2015
  related: [empreinte audio, chromagramme, suivi de pulsation, transcription automatique de la musique]
- headword: suivi de pulsation
  english: beat tracking
  domain: speech
  minLevel: 6
  category: audio-task
  texts: |
    Fait, pour une machine, de trouver quand taper du pied en écoutant une chanson.
    Tâche qui repère les battements réguliers d'un morceau, même lorsque la musique accélère ou ralentit.
    Estimation des instants des temps musicaux dans un signal, soit la période et la phase du battement. Une fonction d'attaque est décodée sous une contrainte de régularité du tempo.
    Le décodage emploie programmation dynamique ou modèle de Markov caché sur des activations apprises. Les erreurs typiques sont le tempo double ou moitié et le calage à contretemps ; rubato et absence de percussions affaiblissent à la fois l'a priori et les observations.
  references: |
    Ellis | Beat Tracking by Dynamic Programming | 2007
  related: [recherche d'information musicale, transcription automatique de la musique, programmation dynamique]
- headword: synthèse de voix chantée
  english: singing voice synthesis
  domain: speech
  acronym: SVS
  minLevel: 5
  category: audio-task
  texts: |
    Fabrication d'un interprète artificiel à qui l'on donne un air et des paroles.
    Production par ordinateur d'une interprétation vocale qui suit une mélodie et un texte imposés, comme avec le logiciel Vocaloid.
    Génération d'un signal de chant à partir d'une partition et de paroles. Hauteurs et durées y sont prescrites, alors que la synthèse de parole doit les déduire du texte.
    Le naturel tient aux écarts à la partition : vibrato, portamento et consonnes anticipées pour placer la voyelle sur le temps. Notes tenues, mélismes et large tessiture mettent en défaut les vocodeurs entraînés sur la parole, d'où un conditionnement explicite par la fondamentale.
  related: [synthèse vocale, génération de musique, fréquence fondamentale]
- headword: bioacoustique
  english: bioacoustics
  domain: speech
  minLevel: 4
  texts: |
    Étude des sons des animaux, comme le chant des oiseaux ou des baleines.
    Science des sons produits et perçus par les êtres vivants, qui permet notamment de recenser des espèces en les écoutant.
    Discipline qui étudie la production, la propagation et la réception des signaux sonores animaux. L'apprentissage automatique y détecte et identifie les vocalisations dans de longs enregistrements passifs.
    Les modèles entraînés sur des prises ciblées se transfèrent mal aux paysages sonores, où les cris sont lointains et superposés. Les ultrasons échappent aux chaînes conçues pour la parole ; un nombre de détections ne donne une abondance qu'après correction de la détectabilité.
  related: [détection d'événements sonores, spectrogramme, psychoacoustique]
- headword: MIDI
  english: MIDI
  domain: speech
  aliases: [Musical Instrument Digital Interface]
  minLevel: 4
  texts: |
    Langage qui dit à un instrument électronique quelles notes jouer, sans contenir le son lui-même.
    Norme de 1983 qui permet aux instruments électroniques et aux ordinateurs d'échanger des notes, avec leur hauteur et leur force.
    Protocole et format de musique symbolique fondés sur des événements : début et fin de note, vélocité, contrôleurs. Dans sa première version, il offre seize canaux et des valeurs de 0 à 127.
    Il décrit un jeu et non une partition : les notes enharmoniques y sont confondues et le timbre dépend du synthétiseur. Les modèles le convertissent en grille temps-hauteur ou en jetons d'événements, dont la quantification temporelle arbitre entre expressivité et longueur de séquence.
  formalism: |
    f = 440 × 2^((n − 69) / 12) Hz
    n : numéro de la note, en tempérament égal
  related: [transcription automatique de la musique, génération de musique, fréquence fondamentale]
- headword: prosodie
  english: prosody
  domain: speech
  minLevel: 4
  texts: |
    Musique de la voix, qui monte, descend, accélère ou s'arrête quand on parle.
    Ensemble formé par l'intonation, le rythme et les accents d'une phrase, qui distingue par exemple une question d'une affirmation.
    Ensemble des phénomènes suprasegmentaux de la parole, portés par la fréquence fondamentale, la durée et l'intensité. Ils signalent découpage syntaxique, mise en relief et attitude.
    Un même texte admet de nombreuses réalisations, si bien qu'une régression vers la moyenne produit une synthèse monotone. On la modélise par des prédicteurs explicites ou des variables latentes, difficiles à séparer du locuteur ; sa justesse se juge en contexte, au-delà de la phrase.
  related: [fréquence fondamentale, synthèse vocale expressive, paralinguistique]
- headword: fréquence fondamentale
  english: fundamental frequency
  domain: speech
  acronym: F0
  minLevel: 4
  texts: |
    Vitesse à laquelle vibrent les cordes vocales, qui rend une voix grave ou aiguë.
    Nombre de répétitions par seconde du motif d'un son musical ou d'une voyelle, qui détermine la note entendue.
    Inverse de la plus petite période d'un son périodique, dont les harmoniques sont les multiples. Dans la parole, elle correspond au rythme de vibration des plis vocaux et porte l'intonation.
    Elle n'est définie que sur les segments voisés, et la hauteur correspondante reste perçue même sans énergie à cette fréquence, comme au téléphone. Les estimateurs, par autocorrélation, cepstre ou réseau, commettent surtout des erreurs d'octave et peinent sur la voix craquée.
  formalism: |
    F₀ = 1 / T₀
    T₀ : période du signal
  references: |
    de Cheveigné et Kawahara | YIN, a Fundamental Frequency Estimator for Speech and Music | 2002
  related: [harmonique, fréquence, prosodie, voisement]
- headword: formant
  english: formant
  domain: speech
  minLevel: 5
  texts: |
    Partie du son que la bouche renforce, et qui fait entendre un « a » plutôt qu'un « i ».
    Zone de fréquences amplifiée par la gorge et la bouche, dont la position permet de distinguer les voyelles.
    Maximum de l'enveloppe spectrale de la parole, dû à une résonance du conduit vocal. Le premier s'élève avec l'ouverture de la voyelle, le deuxième avec l'avancement de la langue.
    Un tube uniforme de 17,5 cm fermé à la glotte résonne vers 500, 1 500 et 2 500 Hz. L'estimation par les pôles d'une prédiction linéaire est attirée vers les harmoniques pour les voix aiguës et perturbée par les antirésonances nasales.
  formalism: |
    Fₙ = (2n − 1) c / (4L) (tube uniforme)
    L : longueur du conduit ; c : vitesse du son
  references: |
    Fant | Acoustic Theory of Speech Production | 1960
  related: [conduit vocal, modèle source-filtre, harmonique, synthèse par formants]
- headword: timbre
  english: timbre
  domain: speech
  minLevel: 3
  texts: |
    Couleur d'un son, qui fait reconnaître un piano d'une flûte sur la même note.
    Qualité qui distingue deux voix ou deux instruments produisant la même note avec la même force.
    Attribut perceptif qui différencie des sons de mêmes hauteur, sonie et durée. Il dépend de l'enveloppe spectrale, de l'attaque et de l'évolution temporelle des composantes.
    Multidimensionnel, il s'étudie par des jugements de dissemblance, dont les axes se corrèlent notamment au centroïde spectral et au temps d'attaque. En synthèse vocale, le mot désigne par extension ce que capte un plongement de locuteur, souvent mêlé aux conditions d'enregistrement.
  related: [harmonique, spectre, plongement de locuteur, formant]
- headword: harmonique
  english: harmonic
  domain: speech
  minLevel: 4
  texts: |
    Son plus aigu caché dans une note, qui vibre deux, trois ou quatre fois plus vite qu'elle.
    Composante d'un son dont la fréquence est un multiple entier de celle de la note jouée.
    Terme sinusoïdal de la série de Fourier d'un signal périodique, situé à un multiple entier de la fondamentale. Les amplitudes relatives de ces termes contribuent au timbre.
    Dans la voix, ces raies échantillonnent l'enveloppe du conduit vocal, d'autant plus grossièrement que la fondamentale est haute ; une fenêtre de plusieurs périodes est nécessaire pour les résoudre. Les partiels d'une cloche ou d'une corde raide s'écartent des multiples entiers.
  formalism: |
    fₖ = k × F₀, avec k = 1, 2, 3…
  related: [fréquence fondamentale, timbre, formant, spectre]
- headword: voisement
  english: voicing
  domain: speech
  minLevel: 5
  texts: |
    Vibration que tu sens dans ta gorge en disant « zzz », mais pas en disant « sss ».
    Vibration des cordes vocales pendant un son de la parole, qui distingue par exemple « b » de « p ».
    Trait des sons produits avec une vibration quasi périodique des plis vocaux. Il se manifeste par une structure harmonique et oppose les consonnes sonores aux sourdes.
    Le contraste phonologique ne se réduit pas à la vibration : le délai de son établissement après une occlusive diffère entre français et anglais. Une décision binaire par trame décrit mal les fricatives sonores, d'où les excitations mixtes et l'apériodicité par bande des vocodeurs.
  related: [fréquence fondamentale, phonème, modèle source-filtre, taux de passage par zéro]
- headword: coarticulation
  english: coarticulation
  domain: speech
  minLevel: 5
  texts: |
    Habitude qu'a la bouche de préparer le son suivant avant d'avoir fini le précédent.
    Influence des sons voisins les uns sur les autres : les lèvres sont déjà arrondies pendant le « s » de « sou ».
    Chevauchement temporel des gestes de production de phonèmes successifs, qui rend la réalisation de chacun dépendante de son contexte. Elle est anticipatoire ou persévérante.
    Elle peut s'étendre sur plusieurs segments et exclut des frontières acoustiques nettes, tout en fournissant des indices, comme les transitions de formants. Diphones et triphones n'en captent que la part locale ; les encodeurs neuronaux la modélisent implicitement.
  related: [triphone, diphone, phonème]
- headword: conduit vocal
  english: vocal tract
  domain: speech
  minLevel: 4
  texts: |
    Sorte de tuyau formé par la gorge et la bouche, qui change de forme quand on parle.
    Ensemble des cavités situées entre le larynx et les lèvres, que la langue et la mâchoire déforment pour produire les différents sons.
    Résonateur acoustique allant de la glotte aux lèvres, auquel le voile du palais peut coupler les fosses nasales. Sa géométrie détermine les formants.
    Jusqu'à environ 4 kHz, l'hypothèse d'ondes planes le réduit à une fonction d'aire, modélisée par des tubes concaténés. Ses résonances varient en raison inverse de sa longueur, d'où une normalisation par déformation de l'axe fréquentiel ; plusieurs formes peuvent donner le même spectre.
  related: [formant, modèle source-filtre, synthèse articulatoire]
- headword: modèle source-filtre
  english: source-filter model
  domain: speech
  minLevel: 5
  texts: |
    Explication de la voix en deux temps : la gorge fait un bourdonnement, puis la bouche le façonne.
    Description de la parole comme un son brut, vibration ou souffle, que les cavités de la bouche renforcent ensuite à certaines fréquences.
    Théorie qui représente la parole comme une excitation, périodique ou bruitée, traversant un système linéaire figurant le conduit vocal. Elle sépare ainsi la hauteur de l'enveloppe spectrale.
    Elle suppose les deux éléments indépendants et localement stationnaires, approximation qui faiblit lorsque la fondamentale approche le premier formant. Prédiction linéaire, analyse cepstrale et vocodeurs paramétriques en découlent ; le rayonnement aux lèvres s'y assimile à une dérivation.
  formalism: |
    S(f) = E(f) H(f) R(f)
    E : excitation ; H : conduit vocal
    R : rayonnement aux lèvres
  references: |
    Fant | Acoustic Theory of Speech Production | 1960
  related: [conduit vocal, formant, codage prédictif linéaire, vocodeur]
- headword: alphabet phonétique international
  english: International Phonetic Alphabet
  domain: speech
  acronym: API
  aliases: [IPA]
  minLevel: 3
  texts: |
    Ensemble de signes qui servent à écrire les sons de toutes les langues.
    Système d'écriture où chaque symbole note un son précis, utilisé dans les dictionnaires pour indiquer la prononciation.
    Notation normalisée des sons du langage, publiée à partir de 1888, qui classe consonnes et voyelles selon leur articulation. Les crochets encadrent les réalisations, les barres obliques les phonèmes.
    Il offre aux modèles multilingues un inventaire partagé, mais un même symbole recouvre des réalisations différentes selon la langue et la finesse de transcription. Un segment peut occuper plusieurs points de code Unicode, ce qui interdit un découpage naïf par caractère.
  related: [phonème, conversion graphème-phonème, lexique de prononciation]
- headword: visème
  english: viseme
  domain: speech
  minLevel: 6
  texts: |
    Forme que prend la bouche pour dire un son, la même pour « p », « b » et « m ».
    Position visible des lèvres commune à plusieurs sons de la parole, qu'on ne peut donc pas distinguer en regardant seulement.
    Classe de phonèmes visuellement indiscernables sur le visage du locuteur. Cette unité sert à l'animation de personnages et à la lecture labiale.
    Il n'en existe pas d'inventaire universel : les regroupements, tirés de matrices de confusion, dépendent de la langue, du locuteur et de l'angle de vue. La coarticulation fait varier l'apparence d'un même phonème, ce qui motive des unités dynamiques plutôt que des poses fixes.
  references: |
    Fisher | Confusions Among Visually Perceived Consonants | 1968
  related: [phonème, lecture labiale automatique, synchronisation labiale]
- headword: diphone
  english: diphone
  domain: speech
  minLevel: 6
  texts: |
    Petit bout de voix enregistrée qui contient le passage d'un son au suivant.
    Fragment de parole allant du milieu d'un son au milieu du suivant, que l'on assemble à d'autres pour faire parler une machine.
    Unité acoustique qui s'étend entre les parties stables de deux phones consécutifs. Elle conserve leur transition et place les raccords de synthèse là où le spectre varie peu.
    L'inventaire est borné par le carré du nombre de phonèmes, soit un peu plus d'un millier d'unités en français. Avec un seul exemplaire de chacune, hauteur et durée doivent être modifiées, par exemple par PSOLA, ce qui nuit au naturel.
  related: [synthèse par concaténation, triphone, coarticulation, phonème]
- headword: triphone
  english: triphone
  domain: speech
  minLevel: 6
  texts: |
    Son de la parole étudié avec ses deux voisins, celui d'avant et celui d'après.
    Version d'un son de la langue propre à un entourage donné, définie par le son qui précède et celui qui suit.
    Modèle d'un seul phonème conditionné par ses contextes gauche et droit. Il représente la coarticulation dans les systèmes de reconnaissance à modèles de Markov cachés, souvent avec trois états.
    Le nombre de contextes est cubique et la plupart sont rares ou absents du corpus. Des arbres de décision à questions phonétiques lient donc les états en quelques milliers de sénones, qui couvrent les contextes inédits et servent de cibles aux réseaux hybrides.
  references: |
    Young et al. | Tree-Based State Tying for High Accuracy Acoustic Modelling | 1994
  related: [diphone, coarticulation, modèle acoustique, phonème]
- headword: disfluence
  english: disfluency
  domain: speech
  minLevel: 5
  texts: |
    Petit accroc quand on parle, comme un « euh » ou un mot répété.
    Interruption du déroulement d'une phrase à l'oral : hésitation, répétition, mot coupé ou correction en cours de route.
    Rupture du flux verbal, telle qu'une pause remplie, une amorce ou une autocorrection. Une réparation comprend un segment abandonné, un point d'interruption, une éventuelle marque d'édition et la reprise.
    La ressemblance entre segment abandonné et reprise est le principal indice de détection. Les supprimer facilite lecture et traduction, mais efface des informations cliniques et conversationnelles ; des conventions de transcription différentes faussent la comparaison des taux d'erreur.
  references: |
    Shriberg | Preliminaries to a Theory of Speech Disfluencies | 1994
  related: [parole spontanée, tour de parole, Switchboard]
- headword: parole spontanée
  english: spontaneous speech
  domain: speech
  minLevel: 5
  texts: |
    Façon de s'exprimer de tous les jours, sans lire ni avoir préparé ses phrases.
    Discours improvisé, comme dans une conversation entre amis, plus difficile à transcrire pour une machine qu'un texte lu à voix haute.
    Production orale planifiée au fil de l'énonciation, par opposition à la lecture. Elle se caractérise par des réductions phonétiques, un débit variable, des disfluences et des chevauchements.
    Les formes réduites s'écartent des lexiques canoniques et sa syntaxe diffère de celle des corpus écrits, d'où une double inadéquation, acoustique et linguistique. Les résultats sur livres audio sous-estiment donc les erreurs, et les transcripteurs humains eux-mêmes y divergent davantage.
  related: [disfluence, tour de parole, Switchboard]
- headword: tour de parole
  english: turn-taking
  domain: speech
  minLevel: 4
  texts: |
    Moment d'une discussion où c'est à toi de t'exprimer, avant de laisser la place à l'autre.
    Intervention d'une personne dans une conversation, dont l'alternance avec celles des autres se règle par le ton, le regard et les pauses.
    Unité de la conversation pendant laquelle un participant a la main, et dont l'alternance s'organise à des points de transition possibles. Syntaxe, prosodie et regard permettent de les anticiper.
    L'intervalle typique entre interlocuteurs, voisin de 200 ms, est plus court que le temps de préparation d'un énoncé : la fin est donc prédite. Un seuil de silence ne reproduit pas ce comportement et ne distingue pas un acquiescement d'une interruption.
  references: |
    Sacks et al. | A Simplest Systematics for the Organization of Turn-Taking for Conversation | 1974
  related: [détection de fin d'énoncé, dialogue en duplex intégral, segmentation et regroupement en locuteurs]
- headword: paralinguistique
  english: paralinguistics
  domain: speech
  minLevel: 6
  texts: |
    Étude de tout ce qu'une voix révèle en dehors des mots : rire, soupir, fatigue.
    Étude des informations que la voix transmet en plus du texte, comme l'émotion, l'âge apparent ou l'état de santé.
    Domaine qui traite des aspects non verbaux du signal vocal : états passagers, traits durables du locuteur et vocalisations. Il exploite prosodie, qualité de voix et descripteurs spectraux.
    Des jeux normalisés comme eGeMAPS résument un énoncé par des statistiques acoustiques, en concurrence avec les plongements autosupervisés. Les petits corpus confondent facilement la cible avec le locuteur ou le lieu d'enregistrement, d'où la nécessité de partitions disjointes et de validations externes.
  related: [prosodie, reconnaissance des émotions dans la voix, timbre]
- headword: psychoacoustique
  english: psychoacoustics
  domain: speech
  minLevel: 5
  texts: |
    Étude de la façon dont nos oreilles et notre cerveau ressentent les sons.
    Science qui relie les propriétés mesurables d'un son à ce que l'on entend vraiment, et explique qu'un son puisse en cacher un autre.
    Branche de la psychophysique qui étudie les sensations auditives : seuils, sonie, hauteur et masquage. Elle fonde les échelles de Mel et de Bark ainsi que la compression audio avec perte.
    La cochlée y est modélisée par un banc de filtres dont la largeur croît avec la fréquence, et les codecs placent le bruit de quantification sous le seuil de masquage. Établis sur des stimuli simples, ces modèles prédisent mal la qualité des signaux resynthétisés.
  references: |
    Zwicker et Fastl | Psychoacoustics: Facts and Models | 1990
  related: [échelle de Mel, timbre, décibel, effet cocktail party]
