- headword: reconnaissance automatique de la parole
  english: automatic speech recognition
  domain: speech
  acronym: ASR
  aliases: [reconnaissance vocale, speech-to-text, transcription automatique de la parole]
  minLevel: 1
  category: audio-task
  texts: |
    Moyen pour un appareil d'écrire les mots que tu prononces.
    Technique qui transforme ce que dit une personne en texte écrit, par exemple pour dicter un message ou sous-titrer une vidéo.
    Tâche qui convertit un signal acoustique en suite de mots. Elle s'évalue par le taux d'erreur de mots, que dégradent le bruit, les accents peu représentés et les voix superposées.
    L'alignement entre trames et symboles est latent. Les systèmes hybrides combinent modèle acoustique, lexique et modèle de langage ; ceux de bout en bout le marginalisent, par CTC ou transducteur, ou l'apprennent par attention, au risque de produire du texte sur un silence.
  formalism: |
    W* = argmax P(X | W) P(W)
    X : signal ; W : suite de mots
  references: |
    Rabiner | A Tutorial on Hidden Markov Models and Selected Applications in Speech Recognition | 1989
  related: [dictée vocale, modèle acoustique, taux d'erreur de mots, assistant vocal]
- headword: synthèse vocale
  english: text-to-speech
  domain: speech
  acronym: TTS
  aliases: [synthèse de la parole]
  minLevel: 1
  category: audio-task
  texts: |
    Moyen pour un appareil de lire un texte tout haut, comme le fait un GPS.
    Technique qui fait prononcer un texte écrit par une machine, par exemple pour les annonces en gare ou pour les personnes malvoyantes.
    Tâche qui produit un signal sonore intelligible à partir d'un texte. Une chaîne classique normalise l'écrit, le convertit en phonèmes, prédit un spectrogramme, puis confie la forme d'onde à un vocodeur.
    Un même texte admet de nombreuses réalisations prosodiques : une régression en moyenne quadratique les lisse, d'où les modèles génératifs de spectrogrammes ou de jetons audio. L'alignement doit rester monotone pour éviter omissions et répétitions ; le naturel s'évalue par des tests d'écoute.
  references: |
    Taylor | Text-to-Speech Synthesis | 2009
  related: [vocodeur, clonage de voix, prosodie, assistant vocal]
- headword: assistant vocal
  english: voice assistant
  domain: speech
  minLevel: 1
  texts: |
    Programme d'une enceinte ou d'un téléphone à qui l'on demande tout haut la météo ou une chanson.
    Logiciel auquel on parle pour obtenir un renseignement ou commander un appareil, et qui répond oralement, comme Siri ou Alexa.
    Système de dialogue oral qui exécute les requêtes d'un utilisateur. Il enchaîne d'ordinaire détection d'un mot d'activation, transcription, interprétation de l'intention, appel d'un service et réponse parlée.
    L'architecture en cascade propage les erreurs de transcription, perd la prosodie et additionne les latences, ce que cherchent à éviter les modèles de parole à parole. La gestion des interruptions exige une annulation d'écho ; le partage entre appareil et serveur conditionne la confidentialité.
  related: [agent conversationnel, mot de réveil, Siri, Alexa]
- headword: spectrogramme
  english: spectrogram
  domain: speech
  aliases: [sonagramme]
  minLevel: 4
  texts: |
    Dessin d'un son, avec les graves en bas, les aigus en haut et le temps qui défile.
    Image d'un son qui montre, instant après instant, l'intensité de chaque fréquence, des plus graves aux plus aiguës.
    Représentation temps-fréquence obtenue en calculant la transformée de Fourier de courtes trames qui se chevauchent. Souvent convertie en échelle de Mel et en logarithme, elle sert d'entrée aux modèles audio.
    La durée de la fenêtre arbitre entre résolutions temporelle et fréquentielle : courte, elle révèle les formants ; longue, elle sépare les harmoniques. Ne conserver que le module fait perdre la phase, qu'il faut estimer pour revenir à la forme d'onde.
  formalism: |
    S(m, k) = |∑ₙ x(n + mH) w(n) exp(−2iπkn / N)|²
    w : fenêtre de N points ; H : pas entre trames
  references: |
    Gabor | Theory of Communication | 1946
  related: [transformée de Fourier à court terme, spectrogramme Mel, spectre, vocodeur]
- headword: phonème
  english: phoneme
  domain: speech
  minLevel: 3
  texts: |
    Petit son d'une langue qui suffit à changer un mot, comme dans « poule » et « boule ».
    Plus petit son qui permet de distinguer deux mots d'une langue ; le français en compte environ trente-cinq.
    Unité sonore distinctive minimale d'une langue, mise en évidence par des paires de mots qui ne diffèrent que par elle. Elle sert d'intermédiaire entre l'orthographe et le signal, en reconnaissance comme en synthèse.
    Catégorie abstraite, il se réalise en allophones que la coarticulation fait varier, d'où les unités contextuelles comme les triphones. Les systèmes de bout en bout lui préfèrent souvent caractères ou sous-mots, mais leurs représentations internes et les unités autosupervisées lui restent fortement corrélées.
  references: |
    Troubetzkoy | Grundzüge der Phonologie | 1939
  related: [conversion graphème-phonème, triphone, coarticulation, synthèse vocale]
- headword: clonage de voix
  english: voice cloning
  domain: speech
  aliases: [clonage vocal]
  minLevel: 2
  category: audio-task
  texts: |
    Imitation, par un ordinateur, de la façon de parler d'une vraie personne.
    Technique qui reproduit le timbre d'une personne à partir d'enregistrements, pour lui faire prononcer des phrases qu'elle n'a jamais dites.
    Génération de parole reproduisant l'identité sonore d'un individu à partir d'échantillons, parfois de quelques secondes. Elle sert au doublage ou aux personnes devenues aphones, mais aussi à l'usurpation d'identité.
    On ajuste un modèle multilocuteur, ou on le conditionne sans réentraînement par un plongement ou un extrait audio placé en préfixe. Timbre, prosodie et conditions d'enregistrement se séparent imparfaitement ; les détecteurs généralisent mal aux synthétiseurs absents de leur entraînement.
  references: |
    Arik et al. | Neural Voice Cloning with a Few Samples | 2018
  related: [synthèse vocale, conversion de voix, usurpation vocale, hypertrucage, IA générative]
- headword: reconnaissance du locuteur
  english: speaker recognition
  domain: speech
  aliases: [biométrie vocale]
  minLevel: 4
  category: audio-task
  texts: |
    Moyen pour un appareil de deviner qui parle, rien qu'en écoutant.
    Technique qui détermine qui parle, et non ce qui est dit, d'après les particularités de la voix.
    Tâche qui identifie une personne, ou vérifie son identité déclarée, à partir d'un enregistrement. On extrait de l'énoncé un vecteur de taille fixe, comparé à ceux des personnes inscrites.
    La décision repose sur un rapport de vraisemblance, calculé par PLDA ou approché par un cosinus calibré entre plongements. Canal, durée, âge et état de santé accroissent la variabilité d'une même voix ; le rejeu et la synthèse imposent des contre-mesures distinctes.
  formalism: |
    s = log p(x₁, x₂ | H₁) − log p(x₁, x₂ | H₀)
    H₁ : même personne ; H₀ : personnes différentes
  references: |
    Reynolds et al. | Speaker Verification Using Adapted Gaussian Mixture Models | 2000
  related: [vérification du locuteur, plongement de locuteur, segmentation et regroupement en locuteurs, clonage de voix]
- headword: mot de réveil
  english: wake word
  domain: speech
  aliases: [mot d'activation, hotword]
  minLevel: 2
  texts: |
    Petite formule, comme « Dis Siri », qui prévient un appareil qu'on va lui parler.
    Expression convenue qu'un appareil guette en permanence et qui déclenche l'écoute de la demande qui suit.
    Expression prédéfinie dont la détection, par un petit modèle local fonctionnant en continu, déclenche le traitement complet d'une requête orale. Ce filtrage limite la consommation d'énergie et l'envoi de son aux serveurs.
    Le seuil arbitre entre taux de faux rejets et nombre de déclenchements intempestifs par heure. Une cascade confie le premier tri à un processeur à très basse consommation, puis la confirmation à un modèle plus lourd ; une expression longue et phonétiquement rare réduit les confusions.
  references: |
    Chen et al. | Small-Footprint Keyword Spotting Using Deep Neural Networks | 2014
  related: [détection de mots-clés parlés, assistant vocal, IA embarquée]
- headword: vocodeur
  english: vocoder
  domain: speech
  minLevel: 5
  texts: |
    Outil qui refabrique le son d'une voix à partir d'une simple description, comme un musicien avec sa partition.
    Dispositif qui reconstruit une voix audible à partir d'une description compacte de ses fréquences, dernière étape de nombreuses machines parlantes.
    Module qui produit une forme d'onde à partir de paramètres acoustiques, typiquement un spectrogramme Mel. Conçu à l'origine pour comprimer la parole téléphonique, il est désormais souvent réalisé par un réseau de neurones.
    Les versions classiques séparent excitation et enveloppe spectrale selon le modèle source-filtre. Les versions neuronales restituent la phase manquante, échantillon par échantillon comme WaveNet, ou en parallèle par entraînement antagoniste ; elles se dégradent quand les spectrogrammes prédits diffèrent de ceux de l'entraînement.
  references: |
    Dudley | Remaking Speech | 1939
  related: [synthèse vocale, WaveNet, HiFi-GAN, modèle source-filtre]
