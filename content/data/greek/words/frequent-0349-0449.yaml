- headword: βραχύς
  rank: 349
  partOfSpeech: adjective
  morphology: { parts: "βραχύς, βραχεῖα, βραχύ", comparative: βραχύτερος, superlative: βραχύτατος }
  child: Court, qui ne dure pas longtemps.
  senses:
    - court, bref
    - text: petit, humble
      quotation:
        text: τοῖς τοι δικαίοις χὠ βραχὺς νικᾷ μέγαν.
        author: Sophocle
        passage: Œdipe à Colone, 880
        translation: Avec le bon droit, même le petit triomphe du grand.
  etymology: Adjectif indo-européen, comme le latin brevis.
  descendants: [brachycéphale]
  related: [μακρός]
- headword: ἀπέρχομαι
  rank: 350
  partOfSpeech: verb
  morphology: ἀπο + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: S'en aller, partir.
  senses:
    - text: s'en aller, partir
      quotation:
        text: ὦ τέκν’, ὅτε ζῆν χρῆν μ’, ἀπέρχομαι κάτω.
        author: Euripide
        passage: Alceste, 379
        translation: Mes enfants, alors que je devrais vivre, je m'en vais sous terre.
  etymology: De ἀπό, « loin de », et ἔρχομαι, « aller ».
  etymons: [ἀπό, ἔρχομαι]
- headword: ἀδύνατος
  rank: 351
  partOfSpeech: adjective
  morphology: ἀδύνατος, ἀδύνατον
  child: "Impossible : on ne peut pas le faire."
  senses:
    - text: impossible
      quotation:
        text: ἀδύνατον ἐκ τῶν ὡμολογημένων.
        author: Platon
        passage: Le Banquet, 200b
        translation: C'est impossible, d'après ce dont nous sommes convenus.
    - incapable, invalide
  etymology: De ἀ- privatif et δυνατός, « possible ».
  etymons: [δυνατός]
  descendants: [adynaton]
- headword: χωρίον
  rank: 352
  partOfSpeech: noun
  gender: neuter
  morphology: χωρίον, χωρίου
  child: Un endroit, un terrain.
  senses:
    - text: endroit, emplacement
      quotation:
        text: οἱ δὲ πολέμιοι ὑπέμενον, νομίζοντες καλὸν ἔχειν τὸ χωρίον.
        author: Xénophon
        passage: Anabase, 6.5.25
        translation: Les ennemis tenaient bon, pensant occuper un bon emplacement.
    - place forte
    - domaine, champ
  etymology: Diminutif de χῶρος ou de χώρα, « espace ».
  etymons: [χώρα]
- headword: θεῖος
  rank: 353
  partOfSpeech: adjective
  morphology: { parts: "θεῖος, θεία, θεῖον", comparative: θειότερος, superlative: θειότατος }
  child: Divin, qui vient des dieux.
  senses:
    - text: divin
      quotation:
        text: φθόνος γὰρ ἔξω θείου χοροῦ ἵσταται.
        author: Platon
        passage: Phèdre, 247a
        translation: Car l'envie se tient hors du chœur divin.
    - text: la divinité
      labels: ["τὸ θεῖον"]
  etymology: Dérivé de θεός. À distinguer de ὁ θεῖος, « l'oncle », et de τὸ θεῖον, « le soufre ».
  etymons: [θεός]
- headword: λεπτός
  rank: 354
  partOfSpeech: adjective
  morphology: { parts: "λεπτός, λεπτή, λεπτόν", comparative: λεπτότερος, superlative: λεπτότατος }
  child: Mince, fin comme un fil.
  senses:
    - text: mince, fin
      quotation:
        text: σιαγόνα γὰρ ὄφεως εὑρὼν ξύλον λεπτὸν ἔπρισε.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.15.8
        translation: Ayant trouvé une mâchoire de serpent, il scia un mince morceau de bois.
    - subtil
  etymology: Adjectif verbal de λέπω, « éplucher ».
  descendants: [lepton]
  related: [παχύς]
- headword: κρατύς
  rank: 355
  minLevel: 5
  partOfSpeech: adjective
  morphology: { variants: [κρείττων, κρείσσων, κράτιστος] }
  child: Fort, puissant.
  senses:
    - text: fort, puissant
      labels: ["chez Homère", "épithète d'Hermès"]
    - text: plus fort, meilleur
      labels: ["comparatif κρείττων"]
      quotation:
        text: πολλῶν γὰρ χρημάτων κρείττων ὁ παρὰ τοῦ πλήθους ἔπαινος.
        author: Isocrate
        passage: À Démonicos, 37
        translation: L'éloge de la foule vaut mieux que bien des richesses.
    - text: le plus fort, le meilleur
      labels: ["superlatif κράτιστος"]
  etymology: De la famille de κράτος, « force ». Seuls le comparatif et le superlatif sont courants.
  related: [κράτος, κρατέω]
- headword: προλέγω
  rank: 356
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "προ + λέγω, ἐρῶ, εἶπον (εἰπ), εἴρηκα, εἴρημαι", variants: [προεῖπον] }
  child: Dire à l'avance ce qui va arriver.
  senses:
    - text: dire d'avance, prédire
      quotation:
        text: ἀκούετ’, ὦ ἄνδρες Ἀθηναῖοι, τῶν θεῶν οἷ’ ὑμῖν προλέγουσιν.
        author: Démosthène
        passage: Sur l’ambassade, 298
        translation: Vous entendez, Athéniens, ce que les dieux vous disent d'avance.
    - proclamer
    - text: ce qui a été dit plus haut
      labels: ["τὰ προειρημένα"]
  etymology: De πρό, « avant », et λέγω, « dire ».
  etymons: [πρό, λέγω]
  descendants: [prolégomènes]
- headword: σοφός
  rank: 357
  partOfSpeech: adjective
  morphology: { parts: "σοφός, σοφή, σοφόν", comparative: σοφώτερος, superlative: σοφώτατος }
  child: Sage, qui sait beaucoup de choses.
  senses:
    - text: sage, savant
      quotation:
        text: σοφωτέρους γὰρ χρὴ βροτῶν εἶναι θεούς.
        author: Euripide
        passage: Hippolyte, 120
        translation: Car les dieux doivent être plus sages que les mortels.
    - habile
  etymology: Origine inconnue.
  descendants: [philosophe, sophiste]
  related: [σοφία]
- headword: σάρξ
  rank: 358
  partOfSpeech: noun
  gender: feminine
  morphology: σάρξ, σαρκός
  child: La chair, entre la peau et les os.
  senses:
    - text: chair
      quotation:
        text: σάρκες δὲ περιτρομέοντο μέλεσσιν.
        author: Homère
        passage: Odyssée, 18.77
        translation: Ses chairs tremblaient autour de ses membres.
    - corps
  etymology: Peut-être d'une racine signifiant « couper ».
  descendants: [sarcophage, sarcasme, sarcome]
  related: [ὀστέον, σῶμα]
- headword: μιμνῄσκω
  rank: 359
  partOfSpeech: verb
  morphology: μιμνῄσκω, μνήσω, ἔμνησα, -, μέμνημαι, ἐμνήσθην
  child: Rappeler quelque chose à quelqu'un.
  senses:
    - rappeler, faire souvenir
    - text: se souvenir
      labels: ["parfait μέμνημαι", "+ génitif"]
      quotation:
        text: μεμνήμεθ’ ἐς κίνδυνον ἐλθόντες μέγαν.
        author: Euripide
        passage: Hécube, 244
        translation: Nous nous souvenons d'avoir couru un grand danger.
    - text: mentionner
      labels: ["au moyen"]
  etymology: Présent à redoublement de la racine *men-, « penser », comme le latin memini.
  descendants: [amnésie, amnistie]
  related: [μνήμη, μνημονεύω]
- headword: ἕπομαι
  rank: 360
  partOfSpeech: verb
  morphology: { parts: "ἕπομαι, ἕψομαι, ἑσπόμην (σπ)", imperfect: εἱπόμην }
  child: Suivre, marcher derrière quelqu'un.
  senses:
    - text: suivre, accompagner
      labels: ["+ datif"]
      quotation:
        text: τῷ στίβῳ τῶν ἵππων ἕπεσθε.
        author: Xénophon
        passage: Anabase, 7.3.43
        translation: Suivez la trace des chevaux.
    - s'ensuivre
  etymology: De la racine *sekʷ-, comme le latin sequor.
  related: [ἀκολουθέω, ἡγέομαι]
- headword: χαίρω
  rank: 361
  partOfSpeech: verb
  morphology: { parts: "χαίρω, χαιρήσω, -, κεχάρηκα", forms: { indicative aorist passive first singular: ἐχάρην, indicative aorist passive second singular: ἐχάρης, indicative aorist passive third singular: ἐχάρη, indicative aorist passive first plural: ἐχάρημεν, indicative aorist passive second plural: ἐχάρητε, indicative aorist passive third plural: ἐχάρησαν } }
  child: Être content, se réjouir.
  senses:
    - text: se réjouir
      labels: ["+ datif ou participe"]
      quotation:
        text: ἐπαινούμενος γοῦν ἔχαιρε μᾶλλον ἢ χρήματα κτώμενος.
        author: Xénophon
        passage: Agésilas, 11.9
        translation: Il se réjouissait en tout cas d'être loué plus que d'acquérir des richesses.
    - text: bonjour ! adieu !
      labels: ["χαῖρε, χαίρετε"]
  etymology: D'une racine signifiant « désirer », comme l'allemand gern, « volontiers ».
  related: [χάρις]
- headword: γεννάω
  rank: 362
  partOfSpeech: verb
  morphology: γεννάω, γεννήσω, ἐγέννησα, γεγέννηκα, γεγέννημαι, ἐγεννήθην
  child: Donner la vie à un enfant.
  senses:
    - text: engendrer, mettre au monde
      quotation:
        text: ἡ δὲ Ἀστέριον ἐγέννησε τὸν κληθέντα Μινώταυρον.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.1.4
        translation: Elle mit au monde Astérios, que l'on appela le Minotaure.
    - produire
  etymology: De la famille de γένος et de γίγνομαι.
  related: [γένος, τίκτω]
- headword: μάχη
  rank: 363
  partOfSpeech: noun
  gender: feminine
  morphology: μάχη, μάχης
  child: Un combat, une bataille.
  senses:
    - text: combat, bataille
      quotation:
        text: τῶν γὰρ μάχην νικώντων καὶ τὸ ἄρχειν ἐστί.
        author: Xénophon
        passage: Anabase, 2.1.4
        translation: Car à ceux qui gagnent la bataille revient aussi le pouvoir.
  etymology: Nom d'action de μάχομαι, « combattre ».
  etymons: [μάχομαι]
  descendants: [tauromachie, naumachie]
  related: [πόλεμος]
- headword: ἀναιρέω
  rank: 364
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἀνα + αἱρέω, αἱρήσω, εἷλον (ἑλ), ᾕρηκα, ᾕρημαι, ᾑρέθην", hasMiddle: true }
  child: Faire disparaître, détruire.
  senses:
    - text: supprimer, tuer
      quotation:
        text: καὶ μέλλουσα ἀναιρεῖσθαι περὶ σωτηρίας ἐδεῖτο.
        author: Ésope
        passage: Fables, 307
        translation: Sur le point d'être tuée, elle implorait son salut.
    - text: ramasser, relever
      labels: ["au moyen"]
    - text: répondre
      labels: ["en parlant d'un oracle"]
  etymology: De ἀνά, « vers le haut », et αἱρέω, « prendre ».
  etymons: [ἀνά, αἱρέω]
- headword: φλέψ
  rank: 365
  partOfSpeech: noun
  gender: feminine
  morphology: φλέψ, φλεβός
  child: Une veine, le petit tuyau où passe le sang.
  senses:
    - text: veine, vaisseau sanguin
      quotation:
        text: εἶχε δὲ φλέβα μίαν ἀπὸ αὐχένος κατατείνουσαν ἄχρι σφυρῶν
        author: Pseudo-Apollodore
        passage: Bibliothèque, 1.9.26
        translation: Il avait une seule veine, qui s'étendait du cou jusqu'aux chevilles.
  etymology: Origine incertaine.
  descendants: [phlébite, phlébologue]
  related: [αἷμα, ἀρτηρία]
- headword: μέλας
  rank: 366
  partOfSpeech: adjective
  morphology: { parts: "μέλας, μέλαινα, μέλαν, μέλανος", comparative: μελάντερος, superlative: μελάντατος }
  child: Noir, comme le charbon.
  senses:
    - text: noir, sombre
      quotation:
        text: τοῖς δ’ ἅμα τεσσαράκοντα μέλαιναι νῆες ἕποντο.
        author: Homère
        passage: Iliade, 2.524
        translation: Quarante navires noirs les suivaient.
    - text: l'encre
      labels: ["τὸ μέλαν"]
  etymology: On le rapproche du letton melns, « noir ».
  descendants: [mélancolie, mélanine, mélanome]
  related: [λευκός]
- headword: χάρις
  rank: 367
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "χάρις, χάριτος", forms: { accusative singular: χάριν } }
  child: La grâce, ce qui charme et fait plaisir.
  senses:
    - grâce, charme
    - faveur, bienfait
    - text: reconnaissance
      quotation:
        text: δεῖ τοῖς εὐεργέταις χάριν ἀποδιδόναι.
        author: Ésope
        passage: Fables, 296
        translation: Il faut témoigner de la reconnaissance à ses bienfaiteurs.
  etymology: De la racine de χαίρω, « se réjouir ».
  descendants: [charisme, eucharistie]
  related: [χαίρω, χάριν]
- headword: εἰσέρχομαι
  rank: 368
  partOfSpeech: verb
  morphology: εἰσ + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Entrer, aller à l'intérieur.
  senses:
    - text: entrer
      quotation:
        text: δῶμα δ’ εἰσελθεῖν πάρα.
        author: Euripide
        passage: Alceste, 1114
        translation: Il est permis d'entrer dans la maison.
    - comparaître en justice
  etymology: De εἰς, « dans », et ἔρχομαι, « aller ».
  etymons: [εἰς, ἔρχομαι]
  related: [ἐξέρχομαι]
- headword: ξένος
  rank: 369
  partOfSpeech: adjective
  morphology: { parts: "ξένος, ξένη, ξένον", variants: [ξεῖνος] }
  child: Étranger, qui vient d'un autre pays.
  senses:
    - étranger
    - text: hôte
      labels: ["nom"]
      quotation:
        text: χρὴ ξεῖνον παρεόντα φιλεῖν, ἐθέλοντα δὲ πέμπειν.
        author: Homère
        passage: Odyssée, 15.74
        translation: Il faut choyer l'hôte tant qu'il est là, et le laisser partir quand il le veut.
    - text: mercenaire
      labels: ["nom"]
  etymology: D'un ancien ξένϝος, d'origine discutée.
  descendants: [xénophobe, xénon]
  related: [βάρβαρος]
- headword: συνίστημι
  rank: 370
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "συν + ἵστημι, στήσω, ἔστησα/ἔστην, ἕστηκα, -, ἐστάθην", hasMiddle: true }
  child: Mettre ensemble pour former un tout.
  senses:
    - text: réunir, composer
      quotation:
        text: τὸ δὲ ὀστοῦν συνίστησιν ὧδε.
        author: Platon
        passage: Timée, 73e
        translation: Quant à l'os, il le compose ainsi.
    - présenter, recommander
    - text: se former, être composé
      labels: ["au moyen", "parfait"]
  etymology: De σύν, « ensemble », et ἵστημι, « placer ».
  etymons: [σύν, ἵστημι]
  descendants: [système]
- headword: ἐκεῖ
  rank: 371
  partOfSpeech: adverb
  child: Là-bas, loin d'ici.
  senses:
    - là-bas, là
    - text: chez les morts
      labels: ["par euphémisme"]
  etymology: Formé sur un ancien thème démonstratif, celui de ἐκεῖνος.
  related: [ἐκεῖνος, ἐνταῦθα]
- headword: σφεῖς
  rank: 372
  minLevel: 5
  partOfSpeech: pronoun
  child: Eux-mêmes ou elles-mêmes.
  senses:
    - text: eux-mêmes, elles-mêmes
      labels: ["réfléchi indirect"]
    - text: eux, elles
      labels: ["en poésie et en ionien"]
  etymology: Formé sur un thème σφ-, sans doute tiré du réfléchi indo-européen.
  related: [ἕ, ἑαυτοῦ]
- headword: ξηρός
  rank: 373
  partOfSpeech: adjective
  morphology: { parts: "ξηρός, ξηρά, ξηρόν", comparative: ξηρότερος, superlative: ξηρότατος }
  child: Sec, sans une goutte d'eau.
  senses:
    - text: sec, desséché
      quotation:
        text: ξηροτέραν καὶ ὑγροτέραν γῆν γιγνώσκεις ὁρῶν;
        author: Xénophon
        passage: Économique, 19.6
        translation: Reconnais-tu, à la voir, une terre plus sèche et une terre plus humide ?
    - text: la terre ferme
      labels: ["ἡ ξηρά"]
  etymology: Origine incertaine.
  descendants: [élixir, phylloxéra, xérophile]
  related: [ξηραίνω, ὑγρός]
- headword: νόσημα
  rank: 374
  partOfSpeech: noun
  gender: neuter
  morphology: νόσημα, νοσήματος
  child: Le mal dont souffre un malade.
  senses:
    - text: maladie, mal
      quotation:
        text: τὸ γὰρ νόσημα μεῖζον ἢ φέρειν.
        author: Sophocle
        passage: Œdipe roi, 1293
        translation: Car le mal est trop grand pour être supporté.
  etymology: Dérivé de νοσέω, « être malade ».
  etymons: [νοσέω]
  related: [νόσος]
- headword: ἐχθρός
  rank: 375
  partOfSpeech: adjective
  morphology: { parts: "ἐχθρός, ἐχθρά, ἐχθρόν", comparative: ἐχθί_ων, superlative: ἔχθιστος }
  child: "Ennemi : tout le contraire d'un ami."
  senses:
    - ennemi, hostile
    - text: odieux, détesté
      quotation:
        text: βουλῆς γὰρ οὐδέν ἐστιν ἔχθιον κακῆς.
        author: Sophocle
        passage: Électre, 1047
        translation: Car rien n'est plus odieux qu'un mauvais conseil.
  etymology: De la famille de ἔχθος, « haine ». Il désigne l'ennemi personnel, πολέμιος l'ennemi de guerre.
  related: [πολέμιος, φίλος]
- headword: ἴσως
  rank: 376
  partOfSpeech: adverb
  child: "Peut-être : ce n'est pas sûr."
  senses:
    - peut-être, sans doute
    - également
  etymology: "Adverbe de ἴσος : « à chances égales »."
  etymons: [ἴσος]
  related: [τάχα]
- headword: τύχη
  rank: 377
  partOfSpeech: noun
  gender: feminine
  morphology: τύχη, τύχης
  child: Le hasard, la chance ou la malchance.
  senses:
    - text: sort, hasard
      quotation:
        text: κοινὴ γὰρ ἡ τύχη καὶ τὸ μέλλον ἀόρατον.
        author: Isocrate
        passage: À Démonicos, 29
        translation: Car le sort est commun à tous et l'avenir invisible.
    - chance, succès
    - malheur
  etymology: Formé sur τυχεῖν, infinitif aoriste de τυγχάνω.
  etymons: [τυγχάνω]
  related: [μοῖρα]
- headword: ἐνέργεια
  rank: 378
  partOfSpeech: noun
  gender: feminine
  morphology: ἐνέργεια, ἐνεργείας
  child: La force en train d'agir.
  senses:
    - text: activité, action
      quotation:
        text: συναύξει γὰρ τὴν ἐνέργειαν ἡ οἰκεία ἡδονή.
        author: Aristote
        passage: Éthique à Nicomaque, 1175a
        translation: Car l'activité est accrue par le plaisir qui lui est propre.
    - text: acte (par opposition à la puissance)
      labels: ["chez Aristote"]
  etymology: De ἐνεργός, « au travail », formé de ἐν et ἔργον.
  etymons: [ἐν, ἔργον]
  descendants: [énergie]
  related: [δύναμις]
- headword: γαστήρ
  rank: 379
  partOfSpeech: noun
  gender: feminine
  morphology: γαστήρ, γαστρός
  child: Le ventre, qui gargouille quand on a faim.
  senses:
    - text: ventre, estomac
      quotation:
        text: ἄνευ γὰρ τῶν σακίων κατεδύοντο μέχρι τῆς γαστρός.
        author: Xénophon
        passage: Anabase, 4.5.36
        translation: Car sans les petits sacs, ils s'enfonçaient jusqu'au ventre.
    - sein maternel
  etymology: Souvent rattaché à γράω, « dévorer ».
  descendants: [gastronomie, gastrique, gastéropode]
  related: [κοιλία]
- headword: θυγάτηρ
  rank: 380
  partOfSpeech: noun
  gender: feminine
  morphology: θυγάτηρ, θυγατρός
  child: La fille, pour son père et sa mère.
  senses:
    - text: fille (par rapport à ses parents)
      quotation:
        text: ὦ θύγατερ, ἅψαι μητρός, ἔκτεινον χέρα
        author: Euripide
        passage: Hécube, 439
        translation: Ma fille, touche ta mère, tends la main.
  etymology: Nom indo-européen, comme l'anglais daughter et l'allemand Tochter.
  related: [υἱός, μήτηρ]
- headword: ἄνευ
  rank: 381
  partOfSpeech: preposition
  child: "Sans : le contraire de « avec »."
  senses:
    - text: sans
      labels: ["+ génitif"]
  etymology: On le rapproche de l'allemand ohne, « sans ».
  related: [χωρίς, σύν]
- headword: ὄψις
  rank: 382
  partOfSpeech: noun
  gender: feminine
  morphology: ὄψις, ὄψεως
  child: La vue, grâce à laquelle on voit.
  senses:
    - vue
    - aspect, spectacle
    - text: vision
      quotation:
        text: ἑτέραν δὲ ὄψιν Ἀλέξανδρος εἶδε κατὰ τοὺς ὕπνους.
        author: Plutarque
        passage: Vie d’Alexandre, 24.4
        translation: Alexandre eut une autre vision pendant son sommeil.
  etymology: De la racine ὀπ-, « voir », comme le latin oculus.
  descendants: [autopsie, biopsie, synopsis]
  related: [ὁράω, ὄμμα]
- headword: νικάω
  rank: 383
  partOfSpeech: verb
  morphology: νι_κάω, νι_κήσω, ἐνί_κησα, νενί_κηκα, νενί_κημαι, ἐνι_κήθην
  child: Gagner, être le vainqueur.
  senses:
    - text: vaincre, l'emporter
      quotation:
        text: ὁ ἥλιος τὸν βορέαν ἐνίκησεν.
        author: Ésope
        passage: Fables, 82b
        translation: Le soleil vainquit le vent du nord.
  etymology: Dérivé de νίκη, « victoire ».
  etymons: [νίκη]
  related: [κρατέω]
- headword: λανθάνω
  rank: 384
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "λανθάνω, λήσω, ἔλαθον, λέληθα, λέλησμαι", hasMiddle: true }
  child: Rester caché, ne pas se faire remarquer.
  senses:
    - text: échapper à, passer inaperçu
      labels: ["+ accusatif"]
      quotation:
        text: καὶ γὰρ ἂν τοὺς ἄλλους λάθῃς, σεαυτῷ συνειδήσεις.
        author: Isocrate
        passage: À Démonicos, 16
        translation: Car même si tu échappes aux autres, ta conscience le saura.
    - text: faire en secret
      labels: ["+ participe"]
    - text: oublier
      labels: ["au moyen", "+ génitif"]
  etymology: Du radical λαθ-, celui de λήθη, « oubli » ; comparer le latin lateo.
  descendants: [lanthane]
  related: [ἀληθής]
- headword: ἔνθα
  rank: 385
  partOfSpeech: adverb
  child: Là, à cet endroit-là.
  senses:
    - là, alors
    - text: où
      labels: ["relatif"]
  etymology: Formation obscure, avec un suffixe de lieu -θα.
  related: [ἐνταῦθα]
- headword: ἰατρός
  rank: 386
  partOfSpeech: noun
  gender: masculine
  morphology: ἰα_τρός, ἰα_τροῦ
  child: Le médecin, qui soigne les malades.
  senses:
    - text: médecin
      quotation:
        text: ὁ δὲ δεσπότης τὸν ἰατρὸν καλέσας ᾔτει βοηθεῖν.
        author: Ésope
        passage: Fables, 18
        translation: Le maître appela le médecin et lui demanda de l'aide.
  etymology: Nom d'agent de ἰάομαι, « guérir ».
  etymons: [ἰάομαι]
  descendants: [pédiatre, psychiatre, gériatrie]
  related: [φάρμακον]
- headword: τέλειος
  rank: 387
  partOfSpeech: adjective
  morphology: { parts: "τέλειος, τελεία, τέλειον", variants: [τέλεος] }
  child: "Parfait : il ne lui manque rien."
  senses:
    - parfait, achevé
    - text: adulte, accompli
      quotation:
        text: οὐκ ἔτι εἶ μειράκιον, ἀλλὰ ἀνὴρ ἤδη τέλειος.
        author: Épictète
        passage: Manuel, 51.1
        translation: Tu n'es plus un adolescent, mais déjà un homme accompli.
  etymology: Dérivé de τέλος, « achèvement ».
  etymons: [τέλος]
- headword: τρέφω
  rank: 389
  partOfSpeech: verb
  morphology: { parts: "τρέφω, θρέψω, ἔθρεψα, τέτροφα, τέθραμμαι, ἐτράφην", hasMiddle: true }
  child: Nourrir, donner à manger pour faire grandir.
  senses:
    - nourrir
    - text: élever
      quotation:
        text: καὶ πάλιν ἠρώτων τίνι οἱ ἵπποι τρέφονται.
        author: Xénophon
        passage: Anabase, 4.5.34
        translation: Ils demandaient encore pour qui l'on élevait les chevaux.
  etymology: Origine incertaine. Homère l'emploie aussi pour « faire cailler » le lait.
  descendants: [atrophie]
  related: [τροφή]
- headword: ὄρος
  rank: 390
  partOfSpeech: noun
  gender: neuter
  morphology: ὄρος, ὄρους
  child: Une montagne, qui monte très haut.
  senses:
    - text: montagne, mont
      quotation:
        text: ὄνομα δὲ τῷ ὄρει ἦν Θήχης.
        author: Xénophon
        passage: Anabase, 4.7.21
        translation: La montagne avait pour nom Théchès.
  etymology: Sans doute de la racine de ὄρνυμι, « faire se lever ». À distinguer de ὅρος, « limite ».
  descendants: [orographie, orogenèse, oréade]
  related: [πεδίον]
- headword: ἐπαινέω
  rank: 391
  partOfSpeech: verb
  morphology: ἐπι + αἰνέω, αἰνέσομαι/αἰνέσω, ᾔνεσα, ᾔνεκα, ᾔνημαι, ᾐνέθην
  child: Faire des compliments à quelqu'un.
  senses:
    - text: faire l'éloge de, louer
      quotation:
        text: οὐδένα γὰρ οἶδα μισοῦντα τοὺς ἐπαινοῦντας.
        author: Xénophon
        passage: Mémorables, 2.6.33
        translation: Car je ne connais personne qui haïsse ceux qui le louent.
    - approuver
  etymology: De ἐπί et αἰνέω, « approuver ».
  etymons: [ἐπί, αἰνέω]
- headword: πρέσβυς
  rank: 392
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "πρέσβυς, πρέσβεως", variants: [πρεσβύτερος, πρεσβύτατος] }
  child: Un vieil homme, que l'on respecte.
  senses:
    - text: vieillard, ancien
      quotation:
        text: παῦσαι δέ, πρέσβυ, παῖδα σὸν κακορροθῶν.
        author: Euripide
        passage: Alceste, 707
        translation: Cesse, vieillard, d'injurier ton fils.
    - text: les ambassadeurs
      labels: ["οἱ πρέσβεις"]
    - text: plus âgé, aîné
      labels: ["comparatif πρεσβύτερος"]
  etymology: "Sans doute un ancien composé : « celui qui marche devant »."
  descendants: [presbyte, prêtre, presbytère]
  related: [γέρων]
- headword: ἀρτηρία
  rank: 393
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: ἀρτηρία, ἀρτηρίας
  child: Un tuyau qui conduit le sang ou l'air dans le corps.
  senses:
    - text: artère
      quotation:
        text: ἐκ νεύρων, φλεβίων, ἀρτηριῶν πλεγμάτιον.
        author: Marc Aurèle
        passage: Pensées, 2.2.1
        translation: Un petit entrelacs de nerfs, de veines et d'artères.
    - trachée
  etymology: Sans doute de la famille de ἀείρω, « attacher, suspendre ».
  descendants: [artère]
  related: [φλέψ]
- headword: ἐσθίω
  rank: 394
  partOfSpeech: verb
  morphology: ἐσθίω, ἔδομαι, ἔφαγον, ἐδήδοκα
  child: Manger, quand on a faim.
  senses:
    - text: manger
      quotation:
        text: τὸ μέντοι πεινῶντα ἐσθίειν ἡδὺ λέγω.
        author: Platon
        passage: Gorgias, 496c
        translation: Je dis pourtant qu'il est agréable de manger quand on a faim.
  etymology: De la racine *h₁ed-, comme le latin edo. L'aoriste ἔφαγον, d'une autre racine, a donné les mots en -phage.
  descendants: [sarcophage, anthropophage, œsophage]
  related: [πίνω]
- headword: τελευτάω
  rank: 395
  partOfSpeech: verb
  morphology: τελευτάω, τελευτήσω, ἐτελεύτησα, τετελεύτηκα
  child: Finir, arriver au bout.
  senses:
    - finir, achever
    - text: mourir
      quotation:
        text: ἦν δὲ ὅτε ἐτελεύτα ἀμφὶ τὰ πεντήκοντα ἔτη.
        author: Xénophon
        passage: Anabase, 2.6.15
        translation: Il avait, quand il mourut, environ cinquante ans.
    - text: à la fin
      labels: ["participe τελευτῶν"]
  etymology: Dérivé de τελευτή, « fin ».
  etymons: [τελευτή]
- headword: ἐπιστήμη
  rank: 396
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: ἐπιστήμη, ἐπιστήμης
  child: "La science : ce que l'on sait de façon sûre."
  senses:
    - text: science, savoir
      quotation:
        text: ἐπιστήμη ἄρα σοφία ἐστίν;
        author: Xénophon
        passage: Mémorables, 4.6.7
        translation: La sagesse est donc une science ?
    - compétence
  etymology: Dérivé de ἐπίσταμαι, « savoir ».
  etymons: [ἐπίσταμαι]
  descendants: [épistémologie]
  related: [δόξα, τέχνη]
- headword: αἰσθάνομαι
  rank: 397
  partOfSpeech: verb
  morphology: αἰσθάνομαι, αἰσθήσομαι, ᾐσθόμην, -, ᾔσθημαι
  child: Sentir, remarquer quelque chose.
  senses:
    - text: sentir, percevoir
      labels: ["+ génitif ou accusatif"]
    - text: s'apercevoir, comprendre
      quotation:
        text: μακροῦ βίου γὰρ ᾐσθόμην ἐρῶντά σε.
        author: Euripide
        passage: Alceste, 715
        translation: Car je me suis aperçu que tu désires une longue vie.
  etymology: Apparenté à ἀΐω, « entendre », et au latin audio.
  descendants: [esthétique, esthète]
  related: [αἴσθησις]
- headword: πορεύομαι
  rank: 398
  partOfSpeech: verb
  morphology: { parts: "πορεύομαι, πορεύσομαι, -, -, πεπόρευμαι, ἐπορεύθην", corpusLemma: πορεύω, variants: [πορεύω] }
  child: Marcher, faire un voyage.
  senses:
    - text: marcher, faire route
      quotation:
        text: τούτῳ τῷ τρόπῳ ἐπορεύθησαν σταθμοὺς τέτταρας.
        author: Xénophon
        passage: Anabase, 3.4.23
        translation: Ils marchèrent de cette façon pendant quatre étapes.
    - text: transporter, conduire
      labels: ["actif πορεύω"]
  etymology: Dérivé de πόρος, « passage ».
  etymons: [πόρος]
- headword: συνεχής
  rank: 399
  minLevel: 3
  partOfSpeech: adjective
  morphology: { parts: "συνεχής, συνεχές", variants: [συνεχῶς] }
  child: Qui continue sans jamais s'arrêter.
  senses:
    - text: continu, ininterrompu
      quotation:
        text: αὕτη δὲ μόνη διαμένει συνεχὴς βασιλεία.
        author: Xénophon
        passage: Agésilas, 1.4
        translation: Seule cette royauté demeure ininterrompue.
    - contigu
  etymology: Dérivé de συνέχω, « tenir ensemble ».
  etymons: [σύν, ἔχω]
- headword: πειράω
  rank: 400
  partOfSpeech: verb
  morphology: { parts: "πειράω, πειρά_σω, ἐπείρα_σα, -, πεπείρα_μαι, ἐπειρά_θην", hasMiddle: true, hasPassiveFuture: false }
  child: Essayer de faire quelque chose.
  senses:
    - text: essayer, tenter
      labels: ["surtout au moyen", "+ infinitif"]
      quotation:
        text: πειρῶ δὲ ἕπεσθαι, ἂν οἷός τε ᾖς.
        author: Platon
        passage: Le Banquet, 210a
        translation: Essaie de suivre, si tu en es capable.
    - text: mettre à l'épreuve
      labels: ["+ génitif"]
  etymology: Dérivé de πεῖρα, « essai », apparenté au latin experior.
  etymons: [πεῖρα]
  descendants: [pirate]
- headword: ὅθεν
  rank: 401
  minLevel: 3
  partOfSpeech: adverb
  child: De l'endroit d'où l'on vient.
  senses:
    - d'où
    - c'est pourquoi
  etymology: Du relatif ὅς et du suffixe -θεν, qui marque l'origine.
  etymons: [ὅς]
  related: [ὅπου]
- headword: βάλλω
  rank: 402
  partOfSpeech: verb
  morphology: { parts: "βάλλω, βαλῶ, ἔβαλον, βέβληκα, βέβλημαι, ἐβλήθην", hasMiddle: true }
  child: Lancer, jeter au loin.
  senses:
    - text: lancer, jeter
      quotation:
        text: ἆρόν με καὶ βάλε, ὅπου θέλεις.
        author: Marc Aurèle
        passage: Pensées, 8.45.1
        translation: Prends-moi et jette-moi où tu veux.
    - frapper d'un trait
  etymology: De la racine *gʷelh₁-, « lancer, atteindre ».
  descendants: [balistique, symbole, parabole, problème]
  related: [ἐμβάλλω, μεταβάλλω]
- headword: πρᾶξις
  rank: 403
  partOfSpeech: noun
  gender: feminine
  morphology: πρᾶξις, πρά_ξεως
  child: Une action, ce que l'on fait.
  senses:
    - text: action, acte
      quotation:
        text: καθ’ ἑκάστην πρᾶξιν ἐρώτα σεαυτόν
        author: Marc Aurèle
        passage: Pensées, 8.2.1
        translation: À chaque action, interroge-toi.
    - affaire, entreprise
  etymology: Nom d'action de πράσσω, « agir ».
  etymons: [πράσσω]
  descendants: [dyspraxie, praxis]
  related: [πρᾶγμα]
- headword: ἤτοι
  rank: 404
  minLevel: 4
  partOfSpeech: conjunction
  child: "Ou bien : il faut choisir."
  senses:
    - text: ou bien, soit
      labels: ["ἤτοι... ἤ"]
    - text: en vérité
      labels: ["chez Homère"]
  etymology: Soudure de ἤ, « ou » (ou de ἦ, « vraiment »), et de τοι.
  etymons: [ἤ, τοι]
- headword: ἄμφω
  rank: 405
  partOfSpeech: pronoun
  child: Les deux à la fois.
  senses:
    - tous les deux
  etymology: Ancien duel indo-européen, comme le latin ambo.
  related: [ἀμφότερος, ἀμφί]
- headword: ἔθνος
  rank: 406
  partOfSpeech: noun
  gender: neuter
  morphology: ἔθνος, ἔθνους
  child: Un peuple, avec sa langue et ses coutumes.
  senses:
    - peuple, nation
    - text: troupe, groupe
      labels: ["chez Homère"]
      quotation:
        text: στῆ δὲ μεταστρεφθείς, ἐπεὶ ἵκετο ἔθνος ἑταίρων.
        author: Homère
        passage: Iliade, 11.595
        translation: Il s'arrêta et se retourna, quand il eut rejoint la troupe de ses compagnons.
    - text: les païens
      labels: ["dans la Bible", "au pluriel"]
  etymology: Origine incertaine.
  descendants: [ethnie, ethnique, ethnologie]
  related: [γένος]
- headword: σπέρμα
  rank: 407
  minLevel: 4
  partOfSpeech: noun
  gender: neuter
  morphology: σπέρμα, σπέρματος
  child: La graine que l'on sème.
  senses:
    - graine, semence
    - text: race, descendance
      quotation:
        text: τίνος εἶ σπέρματος, ὦ ξένε, φώνει, πατρόθεν.
        author: Sophocle
        passage: Œdipe à Colone, 214
        translation: De quelle race es-tu par ton père, étranger ? Parle.
  etymology: Dérivé de σπείρω, « semer ».
  etymons: [σπείρω]
  descendants: [angiosperme, sperme]
- headword: φοβέω
  rank: 408
  partOfSpeech: verb
  morphology: φοβέω, φοβήσω/φοβήσομαι, ἐφόβησα, -, πεφόβημαι, ἐφοβήθην
  child: Faire peur à quelqu'un.
  senses:
    - effrayer, mettre en fuite
    - text: craindre, avoir peur
      labels: ["φοβέομαι"]
      quotation:
        text: μήπω φοβηθῇς τὸν λόγον.
        author: Aristophane
        passage: Les Oiseaux, 323b
        translation: N'aie pas encore peur de ce que je dis.
  etymology: De φέβομαι, « fuir », comme φόβος.
  related: [φόβος, δείδω]
- headword: ἐξέρχομαι
  rank: 409
  partOfSpeech: verb
  morphology: ἐκ + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Sortir, aller dehors.
  senses:
    - text: sortir
      quotation:
        text: ἄνοιγε τὴν ὕλην, ἵν’ ἐξέλθω ποτέ.
        author: Aristophane
        passage: Les Oiseaux, 92
        translation: Ouvre la forêt, que je sorte enfin.
    - partir en expédition
  etymology: De ἐκ, « hors de », et ἔρχομαι, « aller ».
  etymons: [ἐκ, ἔρχομαι]
  related: [εἰσέρχομαι]
- headword: τοι
  rank: 410
  minLevel: 3
  partOfSpeech: particle
  child: Tu sais, crois-moi.
  senses:
    - certes, sache-le
  etymology: "Ancien datif atone de σύ : « je te le dis »."
  etymons: [σύ]
  related: [μέντοι, καίτοι]
- headword: ἀμφί
  rank: 411
  partOfSpeech: preposition
  morphology: { variants: [ἀμφ’] }
  child: Autour, des deux côtés.
  senses:
    - text: autour de, environ
      labels: ["+ accusatif"]
    - text: au sujet de
      labels: ["+ génitif ou datif"]
  etymology: Mot indo-européen, « des deux côtés », comme le latin amb-.
  descendants: [amphithéâtre, amphibie, amphore]
  related: [περί, ἄμφω]
- headword: δεξιός
  rank: 412
  partOfSpeech: adjective
  morphology: δεξιός, δεξιά, δεξιόν
  child: Qui est du côté droit.
  senses:
    - text: droit, situé à droite
      quotation:
        text: ἔμβαλλε χεῖρα δεξιὰν πρώτιστά μοι
        author: Sophocle
        passage: Les Trachiniennes, 1181
        translation: Donne-moi tout d'abord ta main droite.
    - de bon augure
    - adroit, habile
  etymology: Adjectif indo-européen, comme le latin dexter.
  related: [ἀριστερός]
- headword: τίκτω
  rank: 413
  partOfSpeech: verb
  morphology: τίκτω, τέξομαι, ἔτεκον, τέτοκα
  child: Mettre un bébé au monde.
  senses:
    - text: enfanter, engendrer
      quotation:
        text: ὦ τέκνον τέκνον, οἴκτιρε τὴν τεκοῦσαν.
        author: Sophocle
        passage: Électre, 1410
        translation: Mon enfant, mon enfant, aie pitié de celle qui t'a enfanté.
    - produire
  etymology: Présent à redoublement du radical τεκ-.
  related: [τέκνον, γεννάω]
- headword: ἀλήθεια
  rank: 414
  partOfSpeech: noun
  gender: feminine
  morphology: ἀλήθεια, ἀληθείας
  child: "La vérité : ce qui est vrai."
  senses:
    - text: vérité
      quotation:
        text: πολλάκις ἡ ἀλήθεια καὶ παρὰ πολεμίοις ἰσχύει.
        author: Ésope
        passage: Fables, 271b
        translation: Souvent la vérité a de la force même auprès des ennemis.
    - réalité
    - franchise
  etymology: Dérivé de ἀληθής, « vrai ».
  etymons: [ἀληθής]
- headword: πονηρός
  rank: 415
  partOfSpeech: adjective
  morphology: { parts: "πονηρός, πονηρά, πονηρόν", comparative: πονηρότερος, superlative: πονηρότατος }
  child: Méchant, qui fait le mal.
  senses:
    - text: méchant, malhonnête
      quotation:
        text: προσήκειν ἡγοῦ τοῖς πονηροῖς ἀπιστεῖν, ὥσπερ τοῖς χρηστοῖς πιστεύειν.
        author: Isocrate
        passage: À Démonicos, 22
        translation: Estime qu'il convient de se défier des méchants, comme de se fier aux gens de bien.
    - mauvais, en mauvais état
  etymology: "De la famille de πόνος : d'abord « accablé de peines »."
  etymons: [πόνος]
  related: [κακός, χρηστός]
- headword: τέκνον
  rank: 416
  partOfSpeech: noun
  gender: neuter
  morphology: τέκνον, τέκνου
  child: L'enfant, pour ses parents.
  senses:
    - text: enfant
      quotation:
        text: ἁμαρτεῖν εἰκὸς ἀνθρώπους, τέκνον.
        author: Euripide
        passage: Hippolyte, 615
        translation: Il est naturel que les hommes se trompent, mon enfant.
    - petit d'un animal
  etymology: Du radical τεκ- de τίκτω, « enfanter ».
  etymons: [τίκτω]
  related: [παῖς]
- headword: καταλείπω
  rank: 417
  partOfSpeech: verb
  morphology: { parts: "κατα + λείπω, λείψω, ἔλιπον, λέλοιπα, λέλειμμαι, ἐλείφθην", hasMiddle: true }
  child: Laisser derrière soi.
  senses:
    - text: laisser, abandonner
      quotation:
        text: τὸ ἄλλου ἁμάρτημα ἐκεῖ δεῖ καταλιπεῖν.
        author: Marc Aurèle
        passage: Pensées, 9.20.1
        translation: La faute d'autrui, il faut la laisser où elle est.
    - léguer
  etymology: De κατά et λείπω, « laisser ».
  etymons: [κατά, λείπω]
- headword: πίπτω
  rank: 418
  partOfSpeech: verb
  morphology: πί_πτω, πεσοῦμαι, ἔπεσον, πέπτωκα
  child: Tomber par terre.
  senses:
    - text: tomber
      quotation:
        text: ἔξω τοῦ κόσμου τὸ ἀποθανὸν οὐ πίπτει.
        author: Marc Aurèle
        passage: Pensées, 8.18.1
        translation: Ce qui est mort ne tombe pas hors du monde.
    - mourir au combat
  etymology: Présent à redoublement de la racine *pet-, celle de πέτομαι, « voler ».
  descendants: [symptôme, péripétie]
  related: [ἐμπίπτω]
- headword: λίθος
  rank: 419
  partOfSpeech: noun
  gender: masculine
  morphology: λίθος, λίθου
  child: Une pierre, un caillou.
  senses:
    - text: pierre
      quotation:
        text: τοὺς δὲ ἰδόντας λίθους ἐποίουν.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 2.4.2
        translation: Elles changeaient en pierres ceux qui les voyaient.
    - text: pierre précieuse
      labels: ["souvent féminin"]
  etymology: Origine inconnue.
  descendants: [néolithique, mégalithe, lithographie, lithium]
  related: [πέτρα]
- headword: οὐκοῦν
  rank: 420
  minLevel: 3
  partOfSpeech: particle
  child: Donc, n'est-ce pas ?
  senses:
    - donc, eh bien
    - text: n'est-il pas vrai que
      labels: ["dans une question"]
  etymology: Soudure de οὐκ et de οὖν. À distinguer de οὔκουν, qui reste négatif.
  etymons: [οὐ, οὖν]
- headword: μεταβάλλω
  rank: 421
  partOfSpeech: verb
  morphology: { parts: "μετα + βάλλω, βαλῶ, ἔβαλον, βέβληκα, βέβλημαι, ἐβλήθην", hasMiddle: true }
  child: Changer, rendre différent.
  senses:
    - text: changer, transformer
      quotation:
        text: φύσιν οὐκ οἶδε μεταβάλλειν ἡ δίαιτα.
        author: Ésope
        passage: Fables, 206
        translation: Le genre de vie ne sait pas changer la nature.
    - text: se transformer
      labels: ["intransitif"]
  etymology: De μετά, qui marque le changement, et βάλλω, « lancer ».
  etymons: [μετά, βάλλω]
  descendants: [métabolisme]
  related: [μεταβολή]
- headword: κωλύω
  rank: 422
  partOfSpeech: verb
  morphology: κωλύ_ω, κωλύ_σω, ἐκώλυ_σα, κεκώλυ_κα, κεκώλυ_μαι, ἐκωλύ_θην
  child: Empêcher quelqu'un de faire quelque chose.
  senses:
    - text: empêcher
      labels: ["+ infinitif"]
      quotation:
        text: ἔστι δὲ οὐδεὶς ὁ τοῦτο κωλῦσαι δυνάμενος.
        author: Marc Aurèle
        passage: Pensées, 3.12.1
        translation: Il n'y a personne qui puisse empêcher cela.
  etymology: Origine incertaine.
  related: [ἐάω]
- headword: δράω
  rank: 423
  partOfSpeech: verb
  morphology: { parts: "δράω, δρά_σω, ἔδρα_σα, δέδρα_κα, δέδρα_μαι, ἐδρά_σθην", hasPassiveFuture: false }
  child: Agir, faire quelque chose.
  senses:
    - text: faire, agir
      quotation:
        text: ὦ ξέν’, οὐ δίκαια δρᾷς.
        author: Sophocle
        passage: Œdipe à Colone, 831a
        translation: Étranger, ce que tu fais n'est pas juste.
  etymology: On le rapproche du lituanien daryti, « faire ».
  descendants: [drame, drastique]
  related: [ποιέω, πράσσω]
- headword: περιέχω
  rank: 424
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "περι + ἔχω, ἕξω/σχήσω, ἔσχον", imperfect: εἶχον, hasMiddle: true, forms: { imperative aorist active second singular: περίσχες } }
  child: Entourer de tous les côtés.
  senses:
    - entourer, envelopper
    - text: contenir
      quotation:
        text: καὶ πρῶτος ἄξων ἐστὶν ὁ τοῦτον περιέχων τὸν νόμον.
        author: Plutarque
        passage: Vie de Solon, 24.1
        translation: Et c'est la première table qui contient cette loi.
  etymology: De περί, « autour », et ἔχω, « tenir ».
  etymons: [περί, ἔχω]
- headword: ὁπόσος
  rank: 425
  minLevel: 3
  partOfSpeech: pronoun
  morphology: ὁπόσος, ὁπόση, ὁπόσον
  child: Autant qu'il y en a.
  senses:
    - aussi grand que, autant que
    - text: combien
      labels: ["interrogation indirecte"]
  etymology: Du thème du relatif et de πόσος, « combien ».
  etymons: [πόσος]
  related: [ὅσος]
- headword: ἐμβάλλω
  rank: 426
  partOfSpeech: verb
  morphology: { parts: "ἐν + βάλλω, βαλῶ, ἔβαλον, βέβληκα, βέβλημαι, ἐβλήθην", hasMiddle: true }
  child: Jeter ou mettre dedans.
  senses:
    - text: jeter dans, mettre dans
      quotation:
        text: ἔμβαλλε χεῖρα δεξιὰν πρώτιστά μοι
        author: Sophocle
        passage: Les Trachiniennes, 1181
        translation: Mets tout d'abord ta main droite dans la mienne.
    - text: envahir, attaquer
      labels: ["intransitif"]
  etymology: De ἐν, « dans », et βάλλω, « lancer ».
  etymons: [ἐν, βάλλω]
  descendants: [emblème, embolie]
- headword: πιστεύω
  rank: 427
  partOfSpeech: verb
  morphology: πιστεύω, πιστεύσω, ἐπίστευσα, πεπίστευκα, πεπίστευμαι, ἐπιστεύθην
  child: Croire quelqu'un, lui faire confiance.
  senses:
    - text: se fier à, croire
      labels: ["+ datif"]
      quotation:
        text: ἐπίστευον γὰρ τοῖς χωρίοις.
        author: Xénophon
        passage: Anabase, 5.4.2
        translation: Car ils se fiaient à leurs positions.
    - confier
  etymology: Dérivé de πιστός, « digne de foi ».
  etymons: [πιστός]
  related: [πίστις]
- headword: ἀτάρ
  rank: 428
  minLevel: 4
  partOfSpeech: conjunction
  child: Mais, pourtant.
  senses:
    - mais, cependant
  etymology: Sans doute d'une particule apparentée au latin at, suivie de ἄρ.
  related: [ἀλλά, αὐτάρ]
- headword: τιμή
  rank: 429
  partOfSpeech: noun
  gender: feminine
  morphology: τι_μή, τι_μῆς
  child: L'honneur que l'on fait à quelqu'un d'important.
  senses:
    - text: honneur, estime
      quotation:
        text: μεθ’ ἡμῶν τῷ θεῷ τιμὴν δίδου.
        author: Euripide
        passage: Les Bacchantes, 342
        translation: Avec nous, rends honneur au dieu.
    - charge, dignité
    - prix, valeur
  etymology: Dérivé de τίω, « honorer ».
  etymons: [τίω]
  descendants: [timocratie]
  related: [τιμάω]
- headword: παρέρχομαι
  rank: 430
  partOfSpeech: verb
  morphology: παρα + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Passer à côté, sans s'arrêter.
  senses:
    - text: passer, dépasser
      quotation:
        text: βουλευόμενος παραδείγματα ποιοῦ τὰ παρεληλυθότα τῶν μελλόντων
        author: Isocrate
        passage: À Démonicos, 34
        translation: Quand tu délibères, prends le passé pour exemple de l'avenir.
    - s'avancer pour parler
  etymology: De παρά, « le long de », et ἔρχομαι, « aller ».
  etymons: [παρά, ἔρχομαι]
- headword: χωρίς
  rank: 431
  partOfSpeech: adverb
  child: À part, chacun de son côté.
  senses:
    - à part, séparément
    - text: sans, outre
      labels: ["+ génitif"]
  etymology: Sans doute de la famille de χώρα, « espace ».
  related: [ἄνευ]
- headword: οὐκέτι
  rank: 432
  partOfSpeech: adverb
  morphology: { variants: [οὐκέτ’] }
  child: "Plus maintenant : c'est fini."
  senses:
    - ne… plus
  etymology: Soudure de οὐκ et de ἔτι, « encore ».
  etymons: [οὐ, ἔτι]
  related: [μηκέτι, οὔπω]
- headword: συμφέρω
  rank: 433
  minLevel: 3
  partOfSpeech: verb
  morphology: συν + φέρω, οἴσω, ἤνεγκον (ἐνεγκ)/ἤνεγκα (ἐνεγκ), ἐνήνοχα, ἐνήνεγμαι, ἠνέχθην (ἐνεχθ)
  child: Être utile à quelqu'un.
  senses:
    - text: être utile, être avantageux
      labels: ["+ datif"]
    - rassembler
    - text: s'accorder avec
      quotation:
        text: τῷ γὰρ χρόνῳ νοῦν ἔσχον, ὥστε συμφέρειν τοῖς κρείσσοσιν.
        author: Sophocle
        passage: Électre, 1464
        translation: Car avec le temps j'ai acquis assez de raison pour m'accorder avec les plus forts.
    - text: l'intérêt
      labels: ["τὸ συμφέρον"]
  etymology: "De σύν et φέρω : « porter ensemble »."
  etymons: [σύν, φέρω]
  related: [συμφορά]
- headword: ὅμως
  rank: 434
  partOfSpeech: adverb
  child: Quand même, malgré tout.
  senses:
    - cependant, néanmoins
  etymology: De ὁμῶς, « pareillement », avec un changement d'accent ; comparer « tout de même ».
  related: [μέντοι]
- headword: ἀποκρίνομαι
  rank: 435
  partOfSpeech: verb
  morphology: { parts: "ἀπο + κρί_νομαι, κρινοῦμαι, ἐκρι_νάμην, -, κέκριμαι, ἐκρίθην", corpusLemma: ἀποκρίνω, variants: [ἀποκρίνω] }
  child: Répondre à une question.
  senses:
    - text: répondre
      quotation:
        text: καὶ εὖ μάλα σκεψάμενος ἀποκρίνου.
        author: Platon
        passage: Gorgias, 496c
        translation: Et réponds après avoir très bien examiné.
    - text: séparer, mettre à part
      labels: ["actif ἀποκρίνω"]
  etymology: De ἀπό et κρίνω, « trier ».
  etymons: [ἀπό, κρίνω]
  related: [ἐρωτάω]
- headword: σημαίνω
  rank: 436
  partOfSpeech: verb
  morphology: { parts: "σημαίνω, σημανῶ, ἐσήμηνα, -, σεσήμασμαι, ἐσημάνθην", hasMiddle: true }
  child: Faire un signe pour dire quelque chose.
  senses:
    - text: signaler, indiquer
      quotation:
        text: καὶ γὰρ οἱ σκοποὶ ἐσήμαινον πλησίον εἶναι τοὺς πολεμίους.
        author: Lucien
        passage: Histoires vraies, 1.13
        translation: Car les guetteurs signalaient que les ennemis étaient proches.
    - signifier
    - ordonner
  etymology: Dérivé de σῆμα, « signe ».
  etymons: [σῆμα]
  descendants: [sémantique]
  related: [σημεῖον]
- headword: πρόσθεν
  rank: 437
  partOfSpeech: adverb
  morphology: { variants: [πρόσθε] }
  child: Devant, ou avant.
  senses:
    - devant, en avant
    - auparavant
  etymology: De la famille de πρό et de πρός, avec le suffixe -θεν.
  related: [πρό, ἔμπροσθεν]
- headword: βάρβαρος
  rank: 438
  partOfSpeech: adjective
  morphology: βάρβαρος, βάρβαρον
  child: Étranger, qui ne parle pas le grec.
  senses:
    - text: non grec, étranger
      quotation:
        text: τὴν βάρβαρον γὰρ γλῶσσαν οὐκ ἐπαΐω.
        author: Sophocle
        passage: Ajax, 1263
        translation: Car je ne comprends pas la langue étrangère.
    - text: les Barbares, surtout les Perses
      labels: ["οἱ βάρβαροι"]
    - grossier, sauvage
  etymology: Onomatopée qui imite un parler incompréhensible.
  descendants: [barbare, barbarisme]
  related: [ξένος]
- headword: μείγνυμι
  rank: 439
  partOfSpeech: verb
  morphology: { parts: "μείγνυ_μι, μείξω, ἔμειξα, -, μέμειγμαι, ἐμείχθην/ἐμίγην", variants: [μίγνυμι, μίσγω] }
  child: Mélanger plusieurs choses.
  senses:
    - text: mêler, mélanger
      quotation:
        text: ἀλλ’ ἔμπης καὶ τοῖσι μεμείξεται ἐσθλὰ κακοῖσιν.
        author: Hésiode
        passage: Les Travaux et les Jours, 179
        translation: Pourtant, pour eux aussi, des biens seront mêlés aux maux.
    - text: s'unir à, fréquenter
      labels: ["au passif"]
  etymology: De la racine *meiḱ-, comme le latin misceo.
  related: [κρᾶσις]
- headword: εἴπερ
  rank: 440
  minLevel: 3
  partOfSpeech: conjunction
  child: Si vraiment c'est le cas.
  senses:
    - si vraiment, s'il est vrai que
  etymology: Soudure de εἰ et de περ.
  etymons: [εἰ, περ]
- headword: παλαιός
  rank: 441
  partOfSpeech: adjective
  morphology: { parts: "παλαιός, παλαιά, παλαιόν", comparative: παλαιότερος/παλαίτερος, superlative: παλαιότατος/παλαίτατος }
  child: Ancien, qui existe depuis très longtemps.
  senses:
    - text: ancien, vieux
      quotation:
        text: σὺ δ’ εἶ παλαιὸς δεσπόταις ἐμοῖς φίλος.
        author: Euripide
        passage: Alceste, 212
        translation: Tu es un vieil ami de mes maîtres.
  etymology: Dérivé de πάλαι, « autrefois ».
  etymons: [πάλαι]
  descendants: [paléontologie, paléolithique]
  related: [ἀρχαῖος, νέος]
- headword: κύων
  rank: 442
  partOfSpeech: noun
  gender: common
  morphology: κύων, κυνός
  child: Le chien, l'animal qui aboie.
  senses:
    - text: chien, chienne
      quotation:
        text: κύων δὲ Ἕλλην ᾑρέθη στρατηγὸς κυσίν.
        author: Ésope
        passage: Fables, 267
        translation: Un chien grec fut élu général des chiens.
    - philosophe cynique
  etymology: Nom indo-européen, comme le latin canis et l'allemand Hund.
  descendants: [cynique, cynophile, cynégétique]
- headword: διαφθείρω
  rank: 443
  partOfSpeech: verb
  morphology: δια + φθείρω, φθερῶ, ἔφθειρα, ἔφθαρκα, ἔφθαρμαι, ἐφθάρην
  child: Détruire, abîmer complètement.
  senses:
    - détruire, faire périr
    - text: corrompre
      quotation:
        text: ἀδικεῖ δὲ καὶ τοὺς νέους διαφθείρων.
        author: Xénophon
        passage: Mémorables, 1.1.1
        translation: Il est coupable aussi de corrompre les jeunes gens.
  etymology: De διά, « de part en part », et φθείρω, « détruire ».
  etymons: [διά, φθείρω]
- headword: στρατηγός
  rank: 444
  partOfSpeech: noun
  gender: masculine
  morphology: στρατηγός, στρατηγοῦ
  child: Le général, qui commande l'armée.
  senses:
    - text: général, chef d'armée
      quotation:
        text: τῇ δὲ ὑστεραίᾳ ξυνέλεξαν οἱ στρατηγοὶ τοὺς στρατιώτας.
        author: Xénophon
        passage: Anabase, 5.6.1
        translation: Le lendemain, les généraux rassemblèrent les soldats.
    - text: stratège
      labels: ["à Athènes"]
  etymology: De στρατός, « armée », et ἄγω, « conduire ».
  etymons: [στρατός, ἄγω]
  descendants: [stratégie, stratège, stratagème]
- headword: κρίσις
  rank: 445
  partOfSpeech: noun
  gender: feminine
  morphology: κρίσις, κρίσεως
  child: Le jugement, le moment où l'on décide.
  senses:
    - text: jugement, décision
      quotation:
        text: ὅταν δ’ ἐγὼ κελεύσω, πάρεστε πρὸς τὴν κρίσιν.
        author: Xénophon
        passage: Anabase, 6.6.26
        translation: Quand j'en donnerai l'ordre, soyez là pour le jugement.
    - procès
    - text: phase décisive d'une maladie
      labels: ["en médecine"]
  etymology: Nom d'action de κρίνω, « juger ».
  etymons: [κρίνω]
  descendants: [crise]
- headword: περ
  rank: 446
  minLevel: 4
  partOfSpeech: particle
  child: "Justement : ce petit mot insiste sur celui d'avant."
  senses:
    - précisément, justement
    - text: bien que
      labels: ["chez Homère", "+ participe"]
  etymology: Particule enclitique apparentée à περί.
  related: [εἴπερ, ὥσπερ]
- headword: οἰκία
  rank: 447
  partOfSpeech: noun
  gender: feminine
  morphology: οἰκία, οἰκίας
  child: La maison, avec ses murs et son toit.
  senses:
    - text: maison, habitation
      quotation:
        text: ἔν τινι οἰκίᾳ πολλοὶ μύες ἦσαν.
        author: Ésope
        passage: Fables, 15
        translation: Dans une maison, il y avait beaucoup de souris.
    - famille
  etymology: Dérivé de οἶκος, « maison ».
  etymons: [οἶκος]
- headword: ἔσχατος
  rank: 448
  partOfSpeech: adjective
  morphology: ἔσχατος, ἐσχάτη, ἔσχατον
  child: Dernier, tout au bout.
  senses:
    - text: dernier, extrême
      quotation:
        text: ἐννόησον τὴν ἐσχάτην ὥραν.
        author: Marc Aurèle
        passage: Pensées, 7.29.1
        translation: Songe à ta dernière heure.
  etymology: "Sans doute formé sur ἐξ : « le plus en dehors »."
  descendants: [eschatologie]
- headword: πολίτης
  rank: 449
  partOfSpeech: noun
  gender: masculine
  morphology: πολί_της, πολί_του
  child: Le citoyen, qui fait partie de la cité.
  senses:
    - text: citoyen
      quotation:
        text: ὅπερ μόνον ἔργον ἐστὶν ἀγαθοῦ πολίτου.
        author: Platon
        passage: Gorgias, 517c
        translation: C'est là l'unique tâche d'un bon citoyen.
    - concitoyen
  etymology: Dérivé de πόλις, « cité ».
  etymons: [πόλις]
  descendants: [politique, cosmopolite]
  related: [πολιτεία]
