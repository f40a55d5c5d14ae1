- headword: φύσις
  rank: 76
  partOfSpeech: noun
  gender: feminine
  morphology: φύσις, φύσεως
  child: "La nature : tout ce qui naît et pousse tout seul."
  senses:
    - text: nature, manière d'être
      quotation:
        text: φύσιν οὐκ οἶδε μεταβάλλειν ἡ δίαιτα.
        author: Ésope
        passage: Fables, 206
        translation: Le genre de vie ne sait pas changer la nature.
    - ordre naturel, univers
    - naissance, origine
  etymology: Nom d'action de φύω, « faire pousser ».
  etymons: [φύω]
  descendants: [physique, physiologie, physionomie, métaphysique]
  related: [φύω, φυτόν, φυσικός]
- headword: δίδωμι
  rank: 77
  partOfSpeech: verb
  morphology: { parts: "δίδωμι, δώσω, ἔδωκα, δέδωκα, δέδομαι, ἐδόθην" }
  child: Donner, comme on offre un cadeau.
  senses:
    - text: donner, offrir
      labels: ["+ accusatif et datif"]
      quotation:
        text: μέμνησ’ ὁποίῳ φωτὶ τὴν χάριν δίδως.
        author: Sophocle
        passage: Ajax, 1354
        translation: Rappelle-toi à quel homme tu donnes cette faveur.
    - text: accorder, permettre
      labels: ["+ infinitif"]
    - text: être puni
      labels: ["δίκην δίδωμι"]
  etymology: Présent à redoublement de la racine *deh₃-, comme le latin do.
  descendants: [dose, antidote, anecdote]
  related: [δῶρον, ἀποδίδωμι, παραδίδωμι]
- headword: ὥστε
  rank: 78
  partOfSpeech: conjunction
  morphology: { variants: [ὥστ’, ὥσθ’] }
  child: "Si bien que : ce mot annonce le résultat."
  senses:
    - text: de sorte que, au point de
      labels: ["+ infinitif ou indicatif"]
    - text: c'est pourquoi
      labels: ["en tête de phrase"]
  etymology: Soudure de ὡς et de τε.
  related: [ὡς, οὕτως]
- headword: κύριος
  rank: 79
  minLevel: 4
  partOfSpeech: noun
  gender: masculine
  morphology: κύ_ριος, κυ_ρίου
  child: Le maître, celui qui décide.
  senses:
    - text: maître, seigneur
      quotation:
        text: τοῖς κυρίοις γὰρ πάντα χρὴ δηλοῦν λόγον.
        author: Sophocle
        passage: Ajax, 734
        translation: Car c'est aux maîtres qu'il faut tout rapporter.
    - text: qui a autorité sur
      labels: ["adjectif", "+ génitif"]
    - text: principal, décisif, valable
      labels: ["adjectif"]
  etymology: Ancien adjectif, d'une racine exprimant la force, comme κῦρος, « autorité ».
  descendants: [kyrielle, kyrie]
  related: [δεσπότης, κυρίως]
- headword: νῦν
  rank: 80
  partOfSpeech: adverb
  child: Maintenant, en ce moment.
  senses:
    - maintenant, à présent
    - text: mais en réalité
      labels: ["νῦν δέ"]
  etymology: Adverbe indo-européen, comme le latin nunc et l'anglais now.
  related: [τοίνυν, τότε]
- headword: καλός
  rank: 81
  partOfSpeech: adjective
  morphology: { parts: "καλός, καλή, καλόν", comparative: καλλί_ων, superlative: κάλλιστος, variants: [καλῶς] }
  child: Beau, agréable à regarder.
  senses:
    - text: beau
      quotation:
        text: καλὸς γὰρ θησαυρὸς παρ’ ἀνδρὶ σπουδαίῳ χάρις ὀφειλομένη.
        author: Isocrate
        passage: À Démonicos, 29
        translation: C'est un beau trésor que la reconnaissance due par un homme de bien.
    - noble, honorable
    - convenable, favorable
  etymology: D'un ancien καλϝός, attesté en béotien. Les composés emploient surtout la forme καλλι-.
  descendants: [calligraphie, kaléidoscope, calligramme]
  related: [κάλλος, ἀγαθός, αἰσχρός]
- headword: γῆ
  rank: 82
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "γῆ, γῆς", number: singular }
  child: La terre, sur laquelle on marche.
  senses:
    - text: terre (par opposition au ciel ou à la mer)
      quotation:
        text: ἐν μέσῳ δήπουθεν ἀήρ ἐστι γῆς.
        author: Aristophane
        passage: Les Oiseaux, 187b
        translation: Entre eux et la terre, il y a l'air, n'est-ce pas ?
    - pays, territoire
    - sol cultivé
  etymology: Origine inconnue. Les poètes disent aussi γαῖα, qui est le nom de la déesse Terre.
  descendants: [géographie, géométrie, géologie, apogée]
  related: [γεωργός, χθών, χώρα]
- headword: κακός
  rank: 83
  partOfSpeech: adjective
  morphology: { parts: "κακός, κακή, κακόν", comparative: κακί_ων/χείρων, superlative: κάκιστος/χείριστος, variants: [κακῶς] }
  child: Mauvais ou méchant.
  senses:
    - mauvais, méchant
    - text: le mal, le malheur
      labels: ["τὸ κακόν"]
      quotation:
        text: ἀεὶ καλὸς πλοῦς ἔσθ’, ὅταν φεύγῃς κακά.
        author: Sophocle
        passage: Philoctète, 641
        translation: La traversée est toujours belle quand on fuit le malheur.
    - lâche
  etymology: Origine inconnue ; c'est peut-être un mot expressif de la langue familière.
  descendants: [cacophonie, cacochyme]
  related: [κακία, πονηρός, ἀγαθός]
- headword: ἕκαστος
  rank: 84
  partOfSpeech: pronoun
  morphology: ἕκαστος, ἑκάστη, ἕκαστον
  child: Chacun, un par un.
  senses:
    - chacun, chaque
    - text: un à un, en détail
      labels: ["καθ' ἕκαστον"]
  etymology: "Souvent rattaché à ἑκάς, « à l'écart » : chacun pris à part."
  related: [ἑκάτερος, πᾶς]
- headword: ἀρχή
  rank: 85
  partOfSpeech: noun
  gender: feminine
  morphology: ἀρχή, ἀρχῆς
  child: Le début, là où tout commence.
  senses:
    - text: commencement, origine
      quotation:
        text: δοκεῖ γὰρ πλεῖον ἢ ἥμισυ τοῦ παντὸς εἶναι ἡ ἀρχή
        author: Aristote
        passage: Éthique à Nicomaque, 1098b
        translation: Le commencement, semble-t-il, est plus que la moitié du tout.
    - pouvoir, empire
    - text: principe
      labels: ["en philosophie"]
    - magistrature ; au pluriel, les autorités
  etymology: "Nom d'action de ἄρχω, « marcher le premier », d'où ses deux sens : commencer et commander."
  etymons: [ἄρχω]
  descendants: [monarchie, anarchie, archaïque, archives]
  related: [ἄρχω, ἀρχαῖος, ἄρχων]
- headword: ἄρα
  rank: 86
  partOfSpeech: particle
  morphology: { variants: [ἄρ’] }
  child: "Alors, donc : on vient de comprendre quelque chose."
  senses:
    - donc, par conséquent
    - ainsi donc, comme on le voit
  etymology: On le rapproche du lituanien ir, « et, aussi ». À distinguer de ἆρα, qui introduit une question.
  related: [γάρ, οὖν]
- headword: ἔρχομαι
  rank: 87
  minLevel: 4
  partOfSpeech: verb
  morphology: { parts: "ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα", forms: { imperative aorist active second singular: ἐλθέ } }
  child: Venir ou aller quelque part.
  senses:
    - text: venir, arriver
      quotation:
        text: ἦλθον, εἶδον, ἐνίκησα
        author: Plutarque
        passage: Vie de César, 50.2
        translation: Je suis venu, j'ai vu, j'ai vaincu.
    - aller, s'en aller
  etymology: L'origine du présent est discutée. La prose attique emprunte à εἶμι le futur, l'imparfait et les modes autres que l'indicatif du présent.
  descendants: [prosélyte]
  related: [εἶμι, ἀπέρχομαι, ἥκω]
- headword: δύναμαι
  rank: 88
  partOfSpeech: verb
  morphology: δύναμαι, δυνήσομαι, -, -, δεδύνημαι, ἐδυνήθην
  child: Pouvoir, être assez fort pour faire quelque chose.
  senses:
    - text: pouvoir, être capable de
      labels: ["+ infinitif"]
      quotation:
        text: ἀνὴρ κατελείπετο διὰ τὸ μηκέτι δύνασθαι πορεύεσθαι.
        author: Xénophon
        passage: Anabase, 5.8.8
        translation: Un homme restait en arrière parce qu'il ne pouvait plus marcher.
    - être puissant
    - valoir, signifier
  etymology: Origine incertaine ; le ν, sans doute ancienne marque du présent, s'est étendu à toute la famille.
  descendants: [dynastie, dynamique]
  related: [δύναμις, δυνατός, ἀδύνατος]
- headword: ἡμέρα
  rank: 89
  partOfSpeech: noun
  gender: feminine
  morphology: ἡμέρα, ἡμέρας
  child: Le jour, du matin jusqu'au soir.
  senses:
    - text: jour, journée
      quotation:
        text: ἐνταῦθα ἔμεινεν ἡμέρας τρεῖς.
        author: Xénophon
        passage: Anabase, 1.2.14
        translation: Là, il resta trois jours.
    - text: à l'aube
      labels: ["ἅμα τῇ ἡμέρᾳ"]
    - text: temps, vie
      labels: ["poétique"]
  etymology: Forme élargie de ἦμαρ, le nom du jour chez Homère.
  descendants: [éphémère, éphéméride]
  related: [ἐφήμερος, σήμερον, νύξ]
- headword: δύναμις
  rank: 90
  partOfSpeech: noun
  gender: feminine
  morphology: δύναμις, δυνάμεως
  child: La force qui permet de faire quelque chose.
  senses:
    - text: puissance, force
      quotation:
        text: θεῶν γὰρ δύναμις μεγίστα.
        author: Euripide
        passage: Alceste, 219
        translation: Car la puissance des dieux est la plus grande.
    - capacité, faculté
    - text: puissance, par opposition à l'acte
      labels: ["chez Aristote"]
    - forces armées, troupes
  etymology: Dérivé de δύναμαι, « pouvoir ».
  etymons: [δύναμαι]
  descendants: [dynamique, dynamite, dynamo]
  related: [δύναμαι, δυνατός, ἐνέργεια]
- headword: καλέω
  rank: 91
  partOfSpeech: verb
  morphology: { parts: "καλέω, καλῶ, ἐκάλεσα, κέκληκα, κέκλημαι, ἐκλήθην", hasMiddle: true }
  child: Appeler quelqu'un par son nom.
  senses:
    - appeler, nommer
    - text: faire venir, inviter
      quotation:
        text: ὦ παῖ, πατὴρ καλεῖ σε.
        author: Sophocle
        passage: Ajax, 541
        translation: Mon enfant, ton père t'appelle.
    - citer en justice
  etymology: De la racine *kelh₁-, « appeler », comme le latin clamo.
  descendants: [église, ecclésiastique]
  related: [ἐκκλησία, παρακαλέω, ὀνομάζω]
- headword: οἶδα
  rank: 92
  partOfSpeech: verb
  morphology: { parts: "οἶδα, εἴσομαι", variants: [οἶδ’] }
  child: Savoir une chose, bien la connaître.
  senses:
    - text: savoir, connaître
      labels: ["parfait à sens de présent"]
      quotation:
        text: οὐδένα γὰρ οἶδα μισοῦντα τοὺς ἐπαινοῦντας.
        author: Xénophon
        passage: Mémorables, 2.6.33
        translation: Je ne connais personne qui déteste ceux qui le louent.
    - text: être reconnaissant
      labels: ["χάριν οἶδα"]
  etymology: "Ancien parfait de la racine *weyd-, « voir » : « j'ai vu, donc je sais ». Il est parent du latin video."
  related: [ὁράω, εἶδος, ἱστορία]
- headword: ὅταν
  rank: 93
  partOfSpeech: conjunction
  child: Quand, chaque fois qu'une chose arrive.
  senses:
    - text: quand, chaque fois que
      labels: ["+ subjonctif"]
  etymology: Soudure de ὅτε, « quand », et de ἄν.
  related: [ὅτε, ἐπειδάν]
- headword: φαίνω
  rank: 94
  partOfSpeech: verb
  morphology: φαίνω, φανῶ/φανοῦμαι, ἔφηνα, πέφηνα, πέφασμαι, ἐφάνην
  child: Montrer, faire apparaître à la lumière.
  senses:
    - text: apparaître, sembler
      labels: ["φαίνομαι"]
      quotation:
        text: καίτοι οὐ σμικρόν γε φαίνεται ἔργον.
        author: Platon
        passage: Phèdre, 272b
        translation: Et pourtant, la tâche ne semble pas petite.
    - montrer, faire voir
    - text: être manifestement
      labels: ["φαίνομαι + participe"]
  etymology: De la racine *bʰeh₂-, « briller », comme φῶς.
  descendants: [phénomène, fantôme, fantaisie, diaphane, épiphanie]
  related: [φανερός, φαντασία, φῶς]
- headword: χρόνος
  rank: 95
  partOfSpeech: noun
  gender: masculine
  morphology: χρόνος, χρόνου
  child: Le temps qui passe.
  senses:
    - text: temps
      quotation:
        text: χρόνος δίκαιον ἄνδρα δείκνυσιν μόνος
        author: Sophocle
        passage: Œdipe roi, 613
        translation: Seul le temps révèle l'homme juste.
    - durée, époque
    - délai, retard
  etymology: Origine inconnue. Les Anciens l'ont rapproché du nom du Titan Cronos, qui est un autre mot.
  descendants: [chronomètre, chronologie, chronique, anachronisme, synchroniser]
  related: [καιρός, αἰών, ὥρα]
- headword: ὅλος
  rank: 96
  partOfSpeech: adjective
  morphology: { parts: "ὅλος, ὅλη, ὅλον", variants: [ὅλως] }
  child: Entier, comme un gâteau pas encore coupé.
  senses:
    - text: entier, complet
      quotation:
        text: πόλεις γὰρ ἔστιν ὅτε ὅλας σῴζει.
        author: Platon
        passage: Gorgias, 512b
        translation: Car il sauve parfois des cités entières.
    - text: le tout, l'univers
      labels: ["τὸ ὅλον"]
    - text: en somme, absolument
      labels: ["ὅλως"]
  etymology: D'un adjectif indo-européen signifiant « intact », parent du latin salvus.
  descendants: [hologramme, catholique, holocauste]
  related: [πᾶς, καθόλου, μέρος]
- headword: χράομαι
  rank: 97
  minLevel: 4
  partOfSpeech: verb
  morphology: { parts: "χράομαι, χρήσομαι, ἐχρησάμην, -, κέχρημαι", corpusLemma: χράω, variants: [χράω] }
  child: Se servir d'une chose, comme d'un outil.
  senses:
    - text: se servir de, utiliser
      labels: ["+ datif"]
    - text: fréquenter, pratiquer
      labels: ["+ datif"]
      quotation:
        text: τιμαῖσιν, ὦ παῖ, δαιμόνων χρῆσθαι χρεών.
        author: Euripide
        passage: Hippolyte, 107
        translation: Il faut, mon enfant, pratiquer les honneurs dus aux dieux.
    - consulter un oracle
    - text: rendre un oracle
      labels: ["à l'actif, χράω"]
  etymology: "Formé sur χρή, ancien nom du besoin : proprement « recourir à »."
  descendants: [catachrèse, chrestomathie]
  related: [χρή, χρῆμα, χρήσιμος, χρεία]
- headword: φέρω
  rank: 98
  partOfSpeech: verb
  morphology: { parts: "φέρω, οἴσω, ἤνεγκον (ἐνεγκ)/ἤνεγκα (ἐνεγκ), ἐνήνοχα, ἐνήνεγμαι, ἠνέχθην (ἐνεχθ)" }
  child: Porter quelque chose, comme un sac.
  senses:
    - porter, apporter
    - text: supporter
      quotation:
        text: κούφως φέρειν χρὴ θνητὸν ὄντα συμφοράς.
        author: Euripide
        passage: Médée, 1018
        translation: Quand on est mortel, il faut supporter les malheurs d'un cœur léger.
    - produire (des fruits)
    - text: être emporté, s'élancer
      labels: ["au passif"]
  etymology: De la racine *bʰer-, comme le latin fero. Le futur et l'aoriste viennent de deux autres racines.
  descendants: [métaphore, phosphore, amphore, périphérie, sémaphore]
  related: [διαφέρω, συμφέρω, φορά]
- headword: ὅμοιος
  rank: 99
  partOfSpeech: adjective
  morphology: { parts: "ὅμοιος, ὁμοία, ὅμοιον", variants: [ὁμοίως] }
  child: Pareil, comme deux gouttes d'eau.
  senses:
    - text: semblable, pareil
      labels: ["+ datif"]
      quotation:
        text: τὸ γὰρ ὅμοιον τοῦ ὁμοίου ἐφίεσθαι.
        author: Aristote
        passage: Éthique à Nicomaque, 1155b
        translation: Car le semblable, dit-il, tend vers le semblable.
    - égal, de même rang
  etymology: Dérivé de ὁμός, « le même », parent de l'anglais same.
  descendants: [homéopathie, homéostasie]
  related: [ὁμοῦ, ὁμοιότης, ἴσος]
- headword: ἤδη
  rank: 100
  partOfSpeech: adverb
  child: Déjà, sans attendre plus longtemps.
  senses:
    - déjà
    - désormais, dès maintenant
  etymology: Soudure des particules ἦ, « vraiment », et δή.
  related: [δή, νῦν, ἔτι]
- headword: βούλομαι
  rank: 101
  minLevel: 4
  partOfSpeech: verb
  morphology: βούλομαι, βουλήσομαι, -, -, βεβούλημαι, ἐβουλήθην
  child: Vouloir, avoir envie de faire quelque chose.
  senses:
    - text: vouloir, désirer
      labels: ["+ infinitif"]
      quotation:
        text: αὑτῷ γὰρ μάλισθ’ ἕκαστος βούλεται τἀγαθά.
        author: Aristote
        passage: Éthique à Nicomaque, 1159a
        translation: C'est surtout pour soi-même que chacun veut le bien.
    - text: préférer
      labels: ["βούλομαι… ἤ"]
  etymology: "Souvent rattaché à la racine de βάλλω, « lancer » : se porter vers quelque chose."
  descendants: [aboulie]
  related: [βουλή, βουλεύω, ἐθέλω]
- headword: βασιλεύς
  rank: 102
  partOfSpeech: noun
  gender: masculine
  morphology: βασιλεύς, βασιλέως
  child: Le roi, qui commande tout un pays.
  senses:
    - text: roi
      quotation:
        text: βασιλῆϊ γὰρ ἀνδρὶ ἔοικας.
        author: Homère
        passage: Odyssée, 24.253
        translation: Car tu ressembles à un roi.
    - text: le roi de Perse
      labels: ["sans article"]
    - text: empereur
      labels: ["à l'époque romaine"]
  etymology: En mycénien, le mot désigne un simple chef local. Son origine est inconnue.
  descendants: [basilique, basilic]
  related: [βασιλεία, βασιλεύω, τύραννος]
- headword: ἐπεί
  rank: 103
  partOfSpeech: conjunction
  child: Après que, ou puisque.
  senses:
    - puisque, car
    - après que, lorsque
  etymology: Sans doute formé de ἐπί et de εἰ.
  related: [ἐπειδή, ὅτε]
- headword: ἀκούω
  rank: 104
  partOfSpeech: verb
  morphology: ἀκούω, ἀκούσομαι, ἤκουσα, ἀκήκοα, -, ἠκούσθην
  child: Entendre avec ses oreilles.
  senses:
    - text: entendre, écouter
      labels: ["+ accusatif de la chose", "+ génitif de la personne"]
      quotation:
        text: εὖ νῦν ἐπίστω πάντ’ ἀκηκοὼς λόγον.
        author: Sophocle
        passage: Philoctète, 1240
        translation: Sache bien maintenant que tu as tout entendu.
    - apprendre, entendre dire
    - text: obéir à
      labels: ["+ génitif"]
  etymology: Généralement rapproché du gotique hausjan et de l'anglais hear.
  descendants: [acoustique, acouphène]
  related: [ἀκοή, ὑπακούω, οὖς]
- headword: υἱός
  rank: 105
  partOfSpeech: noun
  gender: masculine
  morphology: υἱός, υἱοῦ
  child: Le fils, le garçon de ses parents.
  senses:
    - text: fils
      quotation:
        text: ἔνθα καθέζετ’ ἔπειτα Ὀδυσσῆος φίλος υἱός.
        author: Homère
        passage: Odyssée, 16.48
        translation: C'est là que s'assit ensuite le cher fils d'Ulysse.
    - text: descendants
      labels: ["au pluriel"]
  etymology: "D'une racine signifiant « mettre au monde », comme l'anglais son. Il a aussi des formes de troisième déclinaison : υἱέος, υἱεῖς."
  related: [θυγάτηρ, παῖς, πατήρ]
- headword: μέρος
  rank: 106
  minLevel: 4
  partOfSpeech: noun
  gender: neuter
  morphology: μέρος, μέρους
  child: Une part, comme un morceau de galette.
  senses:
    - text: partie, part
      quotation:
        text: ἔστι δὲ τοῦ λόγου δύο μέρη
        author: Aristote
        passage: Rhétorique, 3.13.1
        translation: Le discours a deux parties.
    - côté, région
    - text: à tour de rôle
      labels: ["ἐν μέρει"]
  etymology: De la racine de μείρομαι, « recevoir sa part ».
  descendants: [polymère, isomère]
  related: [μοῖρα, μόριον, ὅλος]
- headword: ὑπέρ
  rank: 107
  partOfSpeech: preposition
  child: Au-dessus, comme l'oiseau qui vole par-dessus les toits.
  senses:
    - text: pour, pour la défense de
      labels: ["+ génitif"]
    - text: au-dessus de
      labels: ["+ génitif"]
    - text: au-delà de
      labels: ["+ accusatif"]
  etymology: Mot indo-européen, apparenté au latin super et à l'anglais over.
  descendants: [hypermarché, hyperbole, hypertension]
  related: [ὑπό, ὑπερβολή]
- headword: δύο
  rank: 108
  partOfSpeech: numeral
  child: Deux, comme tes deux mains.
  senses:
    - deux
  etymology: Nom de nombre indo-européen, comme le latin duo. Il se décline au duel ou reste invariable.
  descendants: [dyade]
  related: [δεύτερος, δίς, δώδεκα]
- headword: μηδείς
  rank: 109
  partOfSpeech: pronoun
  morphology: μηδείς, μηδεμία, μηδέν
  child: "Personne, dans un ordre : « que personne ne bouge ! »"
  senses:
    - text: personne, aucun, rien
      labels: ["là où la négation est μή"]
  etymology: De μηδέ, « pas même », et εἷς, « un ».
  related: [οὐδείς, μή]
- headword: ψυχή
  rank: 110
  partOfSpeech: noun
  gender: feminine
  morphology: ψυ_χή, ψυ_χῆς
  child: "L'âme : ce qui, en nous, vit, pense et ressent."
  senses:
    - âme
    - text: vie, souffle vital
      quotation:
        text: ψυχῇ μιᾷ ζῆν, οὐ δυοῖν, ὀφείλομεν.
        author: Euripide
        passage: Alceste, 712
        translation: Nous devons vivre une seule vie, et non deux.
    - text: ombre d'un mort
      labels: ["chez Homère"]
  etymology: "De la famille de ψύχω, « souffler » : c'est le souffle qui quitte le corps à la mort."
  descendants: [psychologie, psychiatre, psychique, métempsycose]
  related: [ἔμψυχος, σῶμα, θυμός]
- headword: ποτέ
  rank: 111
  partOfSpeech: adverb
  morphology: { variants: [ποτ’, ποθ’] }
  child: Un jour, comme dans « il était une fois ».
  senses:
    - text: un jour, autrefois
      labels: ["enclitique"]
    - parfois
    - text: donc, enfin
      labels: ["après un interrogatif"]
  etymology: Formé sur le thème πο- des interrogatifs et des indéfinis.
  related: [ὅτε, τότε, οὐδέποτε]
- headword: χείρ
  rank: 112
  partOfSpeech: noun
  gender: feminine
  morphology: χείρ, χειρός
  child: La main, avec ses cinq doigts.
  senses:
    - text: main
      quotation:
        text: τῇ σῇ πέποιθα χειρὶ δεξιᾷ μόνῃ.
        author: Euripide
        passage: Alceste, 1115
        translation: Je ne me fie qu'à ta main droite.
    - bras
    - troupe, poignée d'hommes
  etymology: D'un nom indo-européen de la main, conservé aussi en hittite et en arménien.
  descendants: [chirurgie, chiromancie, chiroptère]
  related: [ἐπιχειρέω, δάκτυλος, πούς]
- headword: πατήρ
  rank: 113
  partOfSpeech: noun
  gender: masculine
  morphology: πατήρ, πατρός
  child: Le père, le papa.
  senses:
    - text: père
      quotation:
        text: ὦ παῖ, πατὴρ καλεῖ σε.
        author: Sophocle
        passage: Ajax, 541
        translation: Mon enfant, ton père t'appelle.
    - text: ancêtres
      labels: ["au pluriel"]
  etymology: De l'indo-européen *ph₂tḗr, comme le latin pater et l'anglais father.
  descendants: [patriarche, patronyme, patriote]
  related: [πατρίς, πατρῷος, μήτηρ]
- headword: μικρός
  rank: 114
  partOfSpeech: adjective
  morphology: { parts: "μι_κρός, μι_κρά, μι_κρόν", comparative: μικρότερος, superlative: μικρότατος, variants: [σμικρός] }
  child: Petit, comme une fourmi.
  senses:
    - text: petit
      quotation:
        text: ἄρξαι τοιγαροῦν ἀπὸ τῶν σμικρῶν.
        author: Épictète
        passage: Manuel, 12.2
        translation: Commence donc par les petites choses.
    - peu important
    - text: un peu, un instant
      labels: ["μικρόν"]
  etymology: À côté d'une forme plus ancienne σμικρός, fréquente chez Platon et les tragiques.
  descendants: [microscope, microbe, microphone, microcosme]
  related: [ὀλίγος, μέγας]
- headword: παῖς
  rank: 115
  partOfSpeech: noun
  gender: common
  morphology: παῖς, παιδός
  child: Un enfant, fille ou garçon.
  senses:
    - text: enfant, fils, fille
      quotation:
        text: Δαρείου καὶ Παρυσάτιδος γίγνονται παῖδες δύο
        author: Xénophon
        passage: Anabase, 1.1.1
        translation: De Darius et de Parysatis naissent deux fils.
    - jeune esclave, serviteur
  etymology: D'une racine signifiant « petit, peu », comme le latin paucus.
  descendants: [pédiatre, pédagogie, encyclopédie]
  related: [παιδεύω, παιδεία, παιδίον, παίζω]
- headword: γυνή
  rank: 116
  partOfSpeech: noun
  gender: feminine
  morphology: γυνή, γυναικός
  child: Une femme, une fille devenue grande.
  senses:
    - text: femme
      quotation:
        text: βοῦν τὴν γυναῖκ’ ἔθηκεν Ἀργεία θεός.
        author: Eschyle
        passage: Les Suppliantes, 298
        translation: La déesse d'Argos changea la femme en vache.
    - épouse
  etymology: D'un nom indo-européen de la femme, dont vient aussi l'anglais queen.
  descendants: [gynécologue, misogyne, gynécée, androgyne]
  related: [γυναικεῖος, ἀνήρ]
- headword: φίλος
  rank: 117
  partOfSpeech: adjective
  morphology: { parts: "φίλος, φίλη, φίλον", superlative: φίλτατος }
  child: Ami, que l'on aime beaucoup.
  senses:
    - text: ami, cher
      quotation:
        text: κοινὰ τὰ φίλων
        author: Aristote
        passage: Éthique à Nicomaque, 1159b
        translation: Entre amis, tout est commun.
    - text: agréable à
      labels: ["+ datif"]
    - text: mon, ton, son (ce qui tient de près à quelqu'un)
      labels: ["chez Homère"]
  etymology: Origine inconnue. Le mot dit d'abord l'appartenance à un même groupe, famille ou hôtes.
  descendants: [philosophie, philatélie, bibliophile, philanthrope]
  related: [φιλέω, φιλία, ἐχθρός]
- headword: χρή
  rank: 118
  partOfSpeech: verb
  morphology: χρή
  child: "Il faut : c'est ce que l'on doit faire."
  senses:
    - text: il faut, il convient
      labels: ["impersonnel", "+ infinitif"]
      quotation:
        text: χρὴ ξεῖνον παρεόντα φιλεῖν, ἐθέλοντα δὲ πέμπειν.
        author: Homère
        passage: Odyssée, 15.74
        translation: Il faut choyer l'hôte tant qu'il est là, et le laisser partir quand il le veut.
    - text: il aurait fallu
      labels: ["à l'imparfait"]
  etymology: "Ancien nom signifiant « besoin », soudé aux formes de εἰμί : χρῆν vient de χρὴ ἦν."
  related: [χράομαι, χρεία, δέω]
- headword: πρότερος
  rank: 119
  partOfSpeech: adjective
  morphology: πρότερος, προτέρα, πρότερον
  child: Qui vient avant l'autre.
  senses:
    - antérieur, premier des deux
    - text: auparavant
      labels: ["πρότερον"]
      quotation:
        text: πρότερον δ’ ἐγὼ λύσας τὴν ἐπιστολὴν ἀνεγίνωσκον τὰ γεγραμμένα.
        author: Lucien
        passage: Histoires vraies, 2.35
        translation: Mais auparavant j'ouvris la lettre et je lus ce qui y était écrit.
  etymology: Comparatif formé sur πρό, « devant, avant ».
  related: [πρό, πρῶτος, ὕστερος]
- headword: πάλιν
  rank: 120
  partOfSpeech: adverb
  child: Encore une fois.
  senses:
    - de nouveau
    - en arrière, en sens inverse
  etymology: Accusatif figé d'un ancien nom, de la racine *kʷel-, « tourner ».
  descendants: [palindrome, palimpseste, palinodie]
  related: [αὖ, αὖθις]
- headword: ὑπάρχω
  rank: 121
  minLevel: 3
  partOfSpeech: verb
  morphology: ὑπο + ἄρχω, ἄρξω, ἦρξα
  child: Être là, prêt à servir.
  senses:
    - text: exister, être disponible
      quotation:
        text: ὑπάρχει γὰρ νῦν ἡμῖν οὐδὲν τῶν ἐπιτηδείων.
        author: Xénophon
        passage: Anabase, 2.2.11
        translation: Car nous ne disposons à présent d'aucune provision.
    - text: appartenir à
      labels: ["+ datif"]
    - text: prendre l'initiative de
      labels: ["+ génitif"]
    - text: les biens, les ressources
      labels: ["τὰ ὑπάρχοντα"]
  etymology: "De ὑπό, « dessous », et ἄρχω, « commencer » : être là dès le début."
  etymons: [ὑπό, ἄρχω]
  related: [ἄρχω, εἰμί]
- headword: οἴομαι
  rank: 122
  partOfSpeech: verb
  morphology: { parts: "οἴομαι, οἰήσομαι, -, -, -, ᾠήθην", forms: { indicative present mediopassive first singular: οἴομαι/οἶμαι, indicative imperfect mediopassive first singular: ᾠόμην/ᾤμην } }
  child: Croire une chose sans en être sûr.
  senses:
    - text: croire, penser
      labels: ["+ infinitif"]
      quotation:
        text: ἦ που βαρέως οἶμαι τὸν Αἰσχύλον φέρειν.
        author: Aristophane
        passage: Les Grenouilles, 803
        translation: Je crois bien qu'Eschyle le prend mal.
    - text: à mon avis
      labels: ["οἶμαι, en incise"]
  etymology: Origine incertaine ; Homère dit ὀΐομαι, en quatre syllabes.
  related: [νομίζω, ἡγέομαι, δοκέω]
- headword: ὕδωρ
  rank: 123
  partOfSpeech: noun
  gender: neuter
  morphology: ὕδωρ, ὕδατος
  child: L'eau, que l'on boit ou qui tombe en pluie.
  senses:
    - text: eau
      quotation:
        text: καταχεῖσθαι κατὰ χειρὸς ὕδωρ φερέτω ταχύ τις.
        author: Aristophane
        passage: Les Oiseaux, 463
        translation: Qu'on apporte vite de l'eau à verser sur les mains.
    - pluie
  etymology: D'un nom indo-européen de l'eau, comme l'anglais water et le latin unda.
  descendants: [hydrater, hydravion, hydrogène, hydraulique, clepsydre]
  related: [ὑδρία, ὑγρός]
- headword: ὄνομα
  rank: 124
  partOfSpeech: noun
  gender: neuter
  morphology: ὄνομα, ὀνόματος
  child: Le nom que porte une personne ou une chose.
  senses:
    - text: nom
      quotation:
        text: Οὖτις ἐμοί γ’ ὄνομα
        author: Homère
        passage: Odyssée, 9.366
        translation: Personne, voilà mon nom.
    - mot, terme
    - renom
  etymology: Mot indo-européen, comme le latin nomen. Les composés ont la forme -ώνυμος.
  descendants: [synonyme, anonyme, onomatopée, pseudonyme, homonyme]
  related: [ὀνομάζω, ῥῆμα]
- headword: ἅμα
  rank: 125
  partOfSpeech: adverb
  child: En même temps, tous ensemble.
  senses:
    - en même temps, à la fois
    - text: en même temps que, avec
      labels: ["+ datif"]
  etymology: De la racine *sem-, « un », comme le latin simul.
  descendants: [hamadryade]
  related: [ὁμοῦ, εἷς]
- headword: ἔργον
  rank: 126
  partOfSpeech: noun
  gender: neuter
  morphology: ἔργον, ἔργου
  child: Le travail, ce que l'on fait.
  senses:
    - acte, action
    - text: travail, ouvrage
      quotation:
        text: ἔργον δ’ οὐδὲν ὄνειδος, ἀεργίη δέ τ’ ὄνειδος
        author: Hésiode
        passage: Les Travaux et les Jours, 311
        translation: Le travail n'a rien de honteux ; la honte, c'est de ne rien faire.
    - text: en fait, en réalité
      labels: ["ἔργῳ"]
  etymology: D'un ancien ϝέργον, parent de l'anglais work et de l'allemand Werk.
  descendants: [énergie, ergonomie, chirurgie, allergie]
  related: [ἐργάζομαι, ἐνέργεια, ὄργανον]
- headword: μήν
  rank: 127
  partOfSpeech: particle
  child: "Vraiment : le mot de celui qui promet."
  senses:
    - text: assurément, en vérité
      labels: ["καὶ μήν", "ἦ μήν"]
    - text: pourtant, cependant
      labels: ["οὐ μήν", "ἀλλὰ μήν"]
  etymology: Particule d'affirmation, μάν en dorien. Elle n'a aucun rapport avec le nom μήν, « mois ».
  related: [μέν, μέντοι]
- headword: πρᾶγμα
  rank: 128
  minLevel: 4
  partOfSpeech: noun
  gender: neuter
  morphology: πρᾶγμα, πρά_γματος
  child: Une chose dont on s'occupe, une affaire.
  senses:
    - text: affaire, chose
      quotation:
        text: τὸ μέντοι πρᾶγμ’ ἐμοὶ τιμὴν φέρει.
        author: Euripide
        passage: Hippolyte, 329
        translation: Pourtant, cette affaire me fait honneur.
    - action, fait
    - text: les affaires publiques
      labels: ["au pluriel"]
    - text: avoir des ennuis
      labels: ["πράγματα ἔχω"]
  etymology: De πράσσω, « agir », avec le suffixe -μα du résultat.
  etymons: [πράσσω]
  descendants: [pragmatique, pragmatisme]
  related: [πράσσω, πρᾶξις, χρῆμα]
- headword: ἀεί
  rank: 129
  partOfSpeech: adverb
  morphology: { variants: [αἰεί, αἰέν] }
  child: Toujours, sans jamais s'arrêter.
  senses:
    - toujours
    - chaque fois, au fur et à mesure
  etymology: D'un ancien αἰϝεί, de la famille de αἰών, « durée de la vie », et du latin aevum.
  related: [αἰών, ἀΐδιος]
- headword: πράσσω
  rank: 130
  partOfSpeech: verb
  morphology: { parts: "πρά_σσω/πρά_ττω, πρά_ξω, ἔπρα_ξα, πέπρα_χα/πέπρα_γα, πέπρα_γμαι, ἐπρά_χθην", hasMiddle: true }
  child: Agir, faire quelque chose jusqu'au bout.
  senses:
    - text: faire, accomplir, agir
      labels: ["πράττω en attique"]
      quotation:
        text: ὁ δὲ δίκαιος δίκαιά που πράττει.
        author: Platon
        passage: Gorgias, 460b
        translation: Et l'homme juste, je suppose, accomplit des actes justes.
    - text: réussir ou échouer
      labels: ["εὖ ou κακῶς πράττω"]
    - text: se faire payer
      labels: ["au moyen"]
  etymology: "De la famille de πέρα, « au-delà » : chez Homère, « aller jusqu'au bout, traverser »."
  descendants: [pratique, pragmatique, praxis]
  related: [πρᾶγμα, πρᾶξις, ποιέω]
- headword: ἔοικα
  rank: 131
  partOfSpeech: verb
  morphology: { parts: ἔοικα, variants: [εἰκώς, εἰκός] }
  child: Ressembler à quelqu'un, avoir l'air.
  senses:
    - text: sembler, avoir l'air
      labels: ["parfait à sens de présent", "+ infinitif"]
      quotation:
        text: ὁ τοξότης ἔοικεν οὐ σμικρὸν φρονεῖν.
        author: Sophocle
        passage: Ajax, 1120
        translation: L'archer, semble-t-il, n'est pas peu fier.
    - text: ressembler à
      labels: ["+ datif"]
    - text: il convient
      labels: ["impersonnel"]
  etymology: Parfait à redoublement d'une racine ϝεικ-, « ressembler », qui a aussi donné εἰκών, « image ».
  related: [εἰκών, εἰκός, δοκέω]
- headword: μέσος
  rank: 132
  minLevel: 4
  partOfSpeech: adjective
  morphology: μέσος, μέση, μέσον
  child: Qui est au milieu, comme le nez dans la figure.
  senses:
    - du milieu, central
    - moyen, intermédiaire
    - text: le milieu, l'intervalle
      labels: ["τὸ μέσον"]
      quotation:
        text: ὥστε ἀεὶ ἔκπλεων εἶναι τὸ μέσον.
        author: Xénophon
        passage: Anabase, 3.4.22
        translation: Si bien que le milieu était toujours rempli.
  etymology: De l'indo-européen *medʰyos, comme le latin medius.
  descendants: [mésolithique, mésopotamien, mésosphère]
  related: [μεσότης, μεσημβρία]
- headword: πάσχω
  rank: 133
  partOfSpeech: verb
  morphology: πάσχω, πείσομαι, ἔπαθον, πέπονθα
  child: Subir quelque chose, souvent une chose qui fait mal.
  senses:
    - text: subir, souffrir
      quotation:
        text: δεινὰ πάσχομεν κακά.
        author: Euripide
        passage: Hécube, 693
        translation: Nous subissons de terribles malheurs.
    - éprouver (un sentiment)
    - text: être bien traité
      labels: ["εὖ πάσχω"]
  etymology: Du radical παθ-, πενθ-, avec le suffixe de présent -σκω.
  descendants: [sympathie, pathétique, pathologie, apathie]
  related: [πάθος, πένθος, ποιέω]
- headword: τότε
  rank: 134
  partOfSpeech: adverb
  morphology: { variants: [τότ’] }
  child: À ce moment-là.
  senses:
    - alors, à ce moment-là
    - text: les gens de ce temps-là
      labels: ["οἱ τότε"]
  etymology: Formé sur le thème démonstratif το- ; il répond à ὅτε, « quand ».
  related: [ὅτε, ποτέ, νῦν]
- headword: τρόπος
  rank: 135
  minLevel: 4
  partOfSpeech: noun
  gender: masculine
  morphology: τρόπος, τρόπου
  child: La façon de faire quelque chose.
  senses:
    - manière, façon
    - text: caractère, mœurs
      labels: ["souvent au pluriel"]
      quotation:
        text: ἐπίστασαι δὲ τοὺς ἐμοὺς τρόπους.
        author: Euripide
        passage: Alceste, 61
        translation: Tu connais mon caractère.
    - figure de style
  etymology: "De τρέπω, « tourner » : proprement la tournure."
  etymons: [τρέπω]
  descendants: [trope, tropisme]
  related: [τρέπω, τροπή, ἦθος]
- headword: ἵνα
  rank: 136
  partOfSpeech: conjunction
  morphology: { variants: [ἵν’] }
  child: "Pour que : ce mot annonce le but."
  senses:
    - text: afin que, pour que
      labels: ["+ subjonctif ou optatif"]
    - text: là où
      labels: ["+ indicatif"]
  etymology: Ancien adverbe de lieu, passé de « là où » à l'expression du but.
  related: [ὅπως, ὡς]
- headword: ἄγω
  rank: 137
  partOfSpeech: verb
  morphology: { parts: "ἄγω, ἄξω, ἤγαγον, ἦχα, ἦγμαι, ἤχθην", hasMiddle: true }
  child: Conduire, comme le berger mène ses moutons.
  senses:
    - text: conduire, mener, emmener
      quotation:
        text: ἄξω παῖδας ἐκ γαίας ἐμούς.
        author: Euripide
        passage: Médée, 1045
        translation: J'emmènerai mes enfants hors du pays.
    - célébrer (une fête), passer (sa vie)
    - text: allons !
      labels: ["ἄγε"]
  etymology: De la racine *h₂eǵ-, « pousser devant soi », comme le latin ago.
  descendants: [pédagogue, démagogue, stratège, synagogue]
  related: [ἀγών, συνάγω, στρατηγός]
- headword: ἀλλήλων
  rank: 138
  partOfSpeech: pronoun
  child: Les uns les autres, comme des amis qui s'entraident.
  senses:
    - text: les uns les autres, l'un l'autre
      labels: ["réciproque", "sans nominatif"]
  etymology: Né de la répétition de ἄλλος, « autre ».
  descendants: [parallèle, allèle]
  related: [ἄλλος, ἑαυτοῦ]
- headword: γράφω
  rank: 139
  partOfSpeech: verb
  morphology: { parts: "γράφω, γράψω, ἔγραψα, γέγραφα, γέγραμμαι, ἐγράφην", hasMiddle: true }
  child: Écrire des lettres ou dessiner.
  senses:
    - text: écrire
      quotation:
        text: ἔγραψε τρεῖς λέξεις
        author: Plutarque
        passage: Vie de César, 50.2
        translation: Il écrivit trois mots.
    - dessiner, peindre
    - proposer (une loi, un décret)
    - text: poursuivre en justice
      labels: ["au moyen"]
  etymology: Le sens premier, chez Homère, est « égratigner » ; on le rapproche de l'anglais carve, « tailler ».
  descendants: [orthographe, photographie, graphique, paragraphe, grammaire]
  related: [γράμμα, γραφή]
- headword: εὑρίσκω
  rank: 140
  partOfSpeech: verb
  morphology: { parts: "εὑρίσκω, εὑρήσω, ηὗρον/εὗρον (εὑρ), ηὕρηκα/εὕρηκα, ηὕρημαι/εὕρημαι, ηὑρέθην/εὑρέθην (εὑρεθ)", hasMiddle: true, forms: { imperative aorist active second singular: εὑρέ } }
  child: Trouver ce que l'on cherchait.
  senses:
    - text: trouver, découvrir
      quotation:
        text: ἀλλ’ ἐὰν ζητῇς καλῶς, εὑρήσεις.
        author: Platon
        passage: Gorgias, 503d
        translation: Mais si tu cherches bien, tu trouveras.
    - inventer
    - text: se procurer
      labels: ["au moyen"]
  etymology: Présent en -ίσκω bâti sur le radical εὑρ- de l'aoriste, dont l'origine est discutée.
  descendants: [eurêka, heuristique]
  related: [ζητέω, ἐξευρίσκω]
- headword: τοσοῦτος
  rank: 141
  partOfSpeech: pronoun
  morphology: τοσοῦτος, τοσαύτη, τοσοῦτον
  child: Si grand, ou si nombreux.
  senses:
    - si grand, aussi grand
    - text: si nombreux
      labels: ["au pluriel"]
    - text: autant, à ce point
      labels: ["τοσοῦτον"]
  etymology: De τόσος, « aussi grand », avec la finale de οὗτος.
  related: [ὅσος, τοιοῦτος]
- headword: ὀλίγος
  rank: 142
  minLevel: 4
  partOfSpeech: adjective
  morphology: { parts: "ὀλίγος, ὀλίγη, ὀλίγον", superlative: ὀλίγιστος }
  child: "En petit nombre : il n'y en a pas beaucoup."
  senses:
    - text: peu nombreux, peu de
      quotation:
        text: πολλῶν παρόντων δ’ ὀλίγ’ ἀπαγγέλλω κακά.
        author: Eschyle
        passage: Les Perses, 330
        translation: De tant de malheurs, je n'en rapporte que peu.
    - petit, bref
    - text: presque
      labels: ["ὀλίγου"]
  etymology: Origine incertaine ; on l'a rapproché d'un mot arménien signifiant « pauvre ».
  descendants: [oligarchie, oligo-élément, oligopole]
  related: [ὀλιγαρχία, μικρός, πολύς]
- headword: ἄρχω
  rank: 143
  partOfSpeech: verb
  morphology: { parts: "ἄρχω, ἄρξω, ἦρξα, ἦρχα, ἦργμαι, ἤρχθην", hasMiddle: true }
  child: "Passer le premier : commencer, ou être le chef."
  senses:
    - text: commencer
      labels: ["+ génitif", "surtout au moyen"]
      quotation:
        text: τοῦ λόγου δὲ ἤρχετο ὧδε.
        author: Xénophon
        passage: Anabase, 3.2.7
        translation: Il commençait son discours ainsi.
    - text: commander, gouverner
      labels: ["+ génitif"]
    - être archonte
  etymology: Le sens premier est « marcher en tête » ; l'origine de la racine est discutée.
  descendants: [monarque, architecte, archonte, patriarche]
  related: [ἀρχή, ἄρχων, ὑπάρχω]
- headword: τίθημι
  rank: 144
  partOfSpeech: verb
  morphology: { parts: "τίθημι, θήσω, ἔθηκα, τέθηκα/τέθεικα, τέθειμαι, ἐτέθην", hasMiddle: true }
  child: Poser une chose quelque part.
  senses:
    - poser, placer
    - établir, instituer (une loi)
    - admettre, supposer
    - text: rendre tel
      labels: ["+ deux accusatifs"]
      quotation:
        text: θεοὺς προτείνων τοὺς θεοὺς ψευδεῖς τίθης.
        author: Sophocle
        passage: Philoctète, 992
        translation: En prenant les dieux pour prétexte, tu rends les dieux menteurs.
  etymology: Présent à redoublement de la racine *dʰeh₁-, « poser », comme le latin facio et l'anglais do.
  descendants: [thème, thèse, bibliothèque, synthèse, épithète]
  related: [θέσις, προστίθημι, κεῖμαι]
- headword: συμβαίνω
  rank: 145
  minLevel: 3
  partOfSpeech: verb
  morphology: συν + βαίνω, βήσομαι, ἔβην, βέβηκα
  child: Arriver, comme une surprise qui se produit.
  senses:
    - text: arriver, se produire
      quotation:
        text: παρὰ τὸν λόγον τῆς κοινῆς φύσεως οὐδέν σοι συμβήσεται.
        author: Marc Aurèle
        passage: Pensées, 6.58.1
        translation: Rien ne t'arrivera qui soit contraire à la raison de la nature universelle.
    - résulter, s'ensuivre
    - se mettre d'accord
  etymology: De σύν, « ensemble », et βαίνω, « marcher ».
  etymons: [σύν, βαίνω]
  related: [βαίνω, γίγνομαι, τυγχάνω]
- headword: δίκαιος
  rank: 146
  partOfSpeech: adjective
  morphology: { parts: "δίκαιος, δικαία, δίκαιον", comparative: δικαιότερος, superlative: δικαιότατος, variants: [δικαίως] }
  child: "Juste : qui ne triche pas et donne à chacun sa part."
  senses:
    - text: juste, honnête
      quotation:
        text: ὁ δὲ δίκαιος δίκαιά που πράττει.
        author: Platon
        passage: Gorgias, 460b
        translation: Et l'homme juste, je suppose, accomplit des actes justes.
    - text: le droit, la justice
      labels: ["τὸ δίκαιον"]
    - text: avoir le droit de, mériter de
      labels: ["δίκαιός εἰμι + infinitif"]
  etymology: Dérivé de δίκη, « règle, justice ».
  etymons: [δίκη]
  related: [δίκη, δικαιοσύνη, ἄδικος]
- headword: κινέω
  rank: 147
  partOfSpeech: verb
  morphology: κι_νέω, κι_νήσω, ἐκί_νησα, κεκί_νηκα, κεκί_νημαι, ἐκι_νήθην
  child: Faire bouger quelque chose.
  senses:
    - text: mouvoir, remuer
      quotation:
        text: μήτηρ κινεῖ κραδίαν, κινεῖ δὲ χόλον.
        author: Euripide
        passage: Médée, 99
        translation: Votre mère remue son cœur, elle remue sa colère.
    - troubler, bouleverser
    - text: bouger, se déplacer
      labels: ["au passif"]
  etymology: De la famille de κίω, « aller », que l'on rapproche du latin cieo, « mettre en mouvement ».
  descendants: [cinéma, kinésithérapeute, cinétique]
  related: [κίνησις, ἀκίνητος]
- headword: πῶς
  rank: 148
  partOfSpeech: adverb
  child: Comment ? Le mot pour demander de quelle façon.
  senses:
    - comment ?
    - text: bien sûr !
      labels: ["πῶς γὰρ οὔ"]
  etymology: Adverbe du thème interrogatif πο-, issu de l'indo-européen *kʷo-.
  related: [ὅπως, οὕτως, ποῦ]
- headword: ζῷον
  rank: 149
  partOfSpeech: noun
  gender: neuter
  morphology: ζῷον, ζῴου
  child: Un animal, un être qui vit et qui bouge.
  senses:
    - text: animal, être vivant
      quotation:
        text: τὸ ἄρα ἀγαθὸν τοῦ λογικοῦ ζῴου κοινωνία.
        author: Marc Aurèle
        passage: Pensées, 5.16.1
        translation: Le bien de l'être vivant raisonnable, c'est donc la vie en commun.
    - figure peinte ou sculptée
  etymology: De la famille de ζάω, « vivre », parente du latin vivo.
  descendants: [zoo, zoologie, zodiaque, protozoaire]
  related: [ζάω, ζωή, θηρίον]
- headword: γένος
  rank: 150
  partOfSpeech: noun
  gender: neuter
  morphology: γένος, γένους
  child: La grande famille dont on fait partie.
  senses:
    - text: genre, espèce
      quotation:
        text: φίλησον τὸ ἀνθρώπινον γένος.
        author: Marc Aurèle
        passage: Pensées, 7.31.1
        translation: Aime le genre humain.
    - famille, lignée, peuple
    - naissance, origine
  etymology: De la racine de γίγνομαι, « naître » ; il correspond exactement au latin genus.
  descendants: [gène, génocide, homogène, hétérogène]
  related: [γίγνομαι, γενεά, συγγενής]
- headword: λύω
  rank: 388
  minLevel: 1
  partOfSpeech: verb
  morphology: { parts: "λύ_ω, λύ_σω, ἔλυ_σα, λέλυκα, λέλυμαι, ἐλύθην", hasMiddle: true }
  child: Détacher, comme on défait un nœud.
  senses:
    - text: délier, détacher
      quotation:
        text: ὃ δ’ ἔλυεν ὑφ’ ἵππους.
        author: Homère
        passage: Iliade, 23.513
        translation: Et lui détachait les chevaux du joug.
    - dissoudre, rompre, détruire
    - libérer ; au moyen, racheter un prisonnier
    - résoudre (une difficulté)
  etymology: D'une racine indo-européenne signifiant « détacher », présente dans le latin solvo et l'anglais loose.
  descendants: [analyse, paralysie, catalyse, électrolyse]
  related: [λύσις, ἀπολύω, διαλύω]
- headword: ῥόδον
  rank: 3468
  minLevel: 1
  partOfSpeech: noun
  gender: neuter
  morphology: ῥόδον, ῥόδου
  child: La rose, une fleur qui sent très bon.
  senses:
    - text: rose
      quotation:
        text: πάττε πολλοῖς τοῖς ῥόδοις.
        author: Aristophane
        passage: Les Nuées, 1330b
        translation: Couvre-moi de roses à foison.
  etymology: Emprunt à une langue orientale, sans doute iranienne ; l'éolien dit βρόδον.
  descendants: [rhododendron, rhodium]
  related: [ῥόδινος, ἄνθος]
- headword: ἐφήμερος
  rank: 3924
  minLevel: 2
  partOfSpeech: adjective
  morphology: ἐφήμερος, ἐφήμερον
  child: Qui ne dure qu'un seul jour.
  senses:
    - qui dure un jour, passager
    - quotidien
    - text: les êtres d'un jour, les mortels
      labels: ["οἱ ἐφήμεροι"]
      quotation:
        text: θεῶν γέρα συλῶν ἐφημέροισι προστίθει.
        author: Eschyle
        passage: Prométhée enchaîné, 82
        translation: Pille les privilèges des dieux et livre-les aux êtres d'un jour !
  etymology: De ἐπί, « sur, pour », et ἡμέρα, « jour ».
  etymons: [ἐπί, ἡμέρα]
  descendants: [éphémère, éphéméride]
  related: [ἡμέρα, θνητός]
- headword: εἶμι
  rank: 151
  minLevel: 4
  partOfSpeech: verb
  morphology: εἶμι
  child: Aller quelque part, bientôt.
  senses:
    - text: aller (l'indicatif présent a le sens d'un futur en attique)
      quotation:
        text: ὃ δ’ ἤϊε νυκτὶ ἐοικώς.
        author: Homère
        passage: Iliade, 1.47
        translation: Et il allait, pareil à la nuit.
    - text: allons !
      labels: ["ἴθι"]
  etymology: De la racine *h₁ey-, « aller », comme le latin eo. Seul l'accent le distingue de εἰμί, « être ».
  descendants: [ion]
  related: [ἔρχομαι, βαίνω]
- headword: οὐδέ
  rank: 151
  partOfSpeech: conjunction
  morphology: { variants: [οὐδ’] }
  child: Et pas non plus.
  senses:
    - et ne… pas, ni
    - pas même, non plus
  etymology: Soudure de οὐ et de δέ.
  related: [οὔτε, μηδέ, οὐδείς]
- headword: οὔτε
  rank: 151
  partOfSpeech: conjunction
  morphology: { variants: [οὔτ’, οὔθ’] }
  child: Ni l'un ni l'autre.
  senses:
    - text: ni
      labels: ["οὔτε… οὔτε"]
  etymology: Soudure de οὐ et de τε.
  related: [οὐδέ, μήτε]
- headword: μηδέ
  rank: 151
  partOfSpeech: conjunction
  morphology: { variants: [μηδ’] }
  child: Et pas non plus, quand on interdit quelque chose.
  senses:
    - text: et ne… pas, pas même
      labels: ["là où la négation est μή"]
  etymology: Soudure de μή et de δέ.
  related: [οὐδέ, μηδείς]
- headword: μήτε
  rank: 151
  partOfSpeech: conjunction
  morphology: { variants: [μήτ’, μήθ’] }
  child: Ni ceci ni cela, quand on interdit deux choses.
  senses:
    - text: ni
      labels: ["μήτε… μήτε"]
  etymology: Soudure de μή et de τε.
  related: [οὔτε, μηδέ]
- headword: εἴτε
  rank: 151
  partOfSpeech: conjunction
  morphology: { variants: [εἴτ’] }
  child: Soit l'un, soit l'autre.
  senses:
    - text: soit, soit que
      labels: ["εἴτε… εἴτε"]
  etymology: Soudure de εἰ et de τε.
  related: [εἰ, ἤ]
- headword: μήν
  homograph: 2
  rank: 400
  minLevel: 4
  partOfSpeech: noun
  gender: masculine
  morphology: μήν, μηνός
  child: Un mois, le temps d'une lune à la suivante.
  senses:
    - text: mois
      quotation:
        text: καὶ τοῖς στρατιώταις ὠφείλετο μισθὸς πλέον ἢ τριῶν μηνῶν
        author: Xénophon
        passage: Anabase, 1.2.11
        translation: Et l'on devait aux soldats plus de trois mois de solde.
  etymology: D'un nom indo-européen de la lune et du mois, comme le latin mensis.
  descendants: [ménopause]
  related: [ἡμέρα, ἔτος, σελήνη]
- headword: δέω
  homograph: 2
  rank: 600
  minLevel: 4
  partOfSpeech: verb
  morphology: { parts: "δέω, δήσω, ἔδησα, δέδεκα, δέδεμαι, ἐδέθην", isFullyContracted: true }
  child: Attacher avec une corde.
  senses:
    - text: lier, attacher
      quotation:
        text: καὶ τὸν ἡγεμόνα δήσαντες παραδιδόασιν αὐτοῖς
        author: Xénophon
        passage: Anabase, 4.2.1
        translation: Ils attachent le guide et le leur remettent.
    - enchaîner, emprisonner
  etymology: D'une racine indo-européenne signifiant « lier », connue aussi en sanskrit.
  descendants: [diadème, asyndète]
  related: [δεσμός, λύω]
