- headword: cadre dirigeant
  domain: labour
  minLevel: 5
  plain: Salarié placé au sommet de l'entreprise, très autonome et très bien payé, dont les heures ne sont pas comptées.
  licence: Salarié participant à la conduite de l'entreprise, libre de son emploi du temps, autonome dans ses décisions et parmi les mieux rémunérés. Il échappe aux règles de durée du travail et de repos, mais conserve ses congés payés.
  articles: [trav L3111-2]
  related: [salarié, forfait jours]
- headword: employeur
  domain: labour
  minLevel: 2
  plain: Personne ou entreprise qui embauche quelqu'un, lui donne du travail et le paie.
  licence: Partie au contrat de travail qui fournit l'activité, verse la rémunération et exerce l'autorité. Personne physique ou morale, elle est tenue d'une obligation de sécurité.
  contrasts: [salarié]
  related: [contrat de travail]
- headword: masse salariale
  domain: labour
  minLevel: 4
  plain: Total de ce qu'une entreprise verse pour payer l'ensemble de son personnel.
  licence: Somme des rémunérations brutes versées au personnel pendant une période. Elle sert d'assiette à plusieurs contributions et au calcul du budget de fonctionnement du CSE.
  related: [salaire brut]
- headword: salarié
  domain: labour
  minLevel: 2
  plain: Personne qui travaille sous les ordres d'un patron en échange d'une paie.
  licence: Personne physique qui accomplit une prestation rémunérée sous la subordination juridique d'autrui. Cette qualité dépend des conditions réelles d'activité et non du nom donné au contrat.
  contrasts: [travailleur indépendant, employeur]
  related: [lien de subordination]
- headword: congés payés
  domain: labour
  minLevel: 2
  plain: Vacances auxquelles un travailleur a droit chaque année sans perdre son salaire.
  licence: Repos annuel indemnisé par l'employeur, acquis à raison de deux jours et demi ouvrables par mois de travail. Généralisé en 1936, il atteint cinq semaines depuis 1982.
  articles: [trav L3141-3]
  related: [jour ouvrable]
- headword: heures supplémentaires
  domain: labour
  minLevel: 3
  plain: Temps travaillé au-delà d'une semaine normale à temps plein, et mieux payé.
  licence: Temps de travail accompli au-delà de la durée légale hebdomadaire, avec l'accord au moins implicite de l'employeur. Il ouvre droit à une majoration de salaire ou à un repos équivalent.
  articles: [trav L3121-28]
  contrasts: [heures complémentaires]
  related: [durée du travail]
- headword: bulletin de paie
  domain: labour
  minLevel: 3
  plain: Document remis chaque mois au travailleur, qui détaille son salaire et les sommes retenues.
  licence: Décompte obligatoirement remis lors du versement du salaire, indiquant ses éléments et les prélèvements opérés. L'accepter sans protester ne vaut pas renonciation aux sommes restant dues.
  synonyms: [fiche de paie, bulletin de salaire]
  related: [salaire brut, salaire net]
- headword: retraite
  domain: labour
  minLevel: 2
  plain: Période de la vie où l'on cesse de travailler en raison de son âge et où l'on touche une pension.
  licence: Situation de l'assuré qui a fait liquider ses droits à pension de vieillesse. Le montant perçu dépend de son âge, de sa durée d'assurance et de ses revenus passés.
  related: [retraite par répartition, retraite complémentaire, mise à la retraite]
- headword: assurance chômage
  domain: labour
  minLevel: 3
  plain: Système qui verse un revenu pendant un temps à ceux qui ont perdu leur emploi et en cherchent un autre.
  licence: Régime obligatoire servant un revenu de remplacement aux travailleurs involontairement privés d'emploi, sous condition d'activité antérieure. L'Unédic le gère et France Travail verse les allocations.
  related: [paritarisme]
- headword: contrat d'apprentissage
  domain: labour
  minLevel: 3
  plain: Accord par lequel un jeune prépare un diplôme en alternant école et travail payé en entreprise.
  licence: Engagement salarié de formation initiale en alternance, partagé entre l'entreprise et un CFA, en vue d'un diplôme ou d'un titre. Il s'adresse en principe aux jeunes de 16 à 29 ans.
  contrasts: [stage]
  related: [contrat de professionnalisation, contrat de travail]
- headword: groupement d'employeurs
  domain: labour
  minLevel: 6
  plain: Structure créée par plusieurs entreprises pour embaucher des salariés qu'elles se partagent.
  licence: Association ou coopérative qui recrute des salariés pour les mettre, sans but lucratif, à la disposition de ses membres. Ceux-ci répondent en principe solidairement des dettes salariales et sociales.
  related: [prêt de main-d'œuvre]
- headword: télétravail
  domain: labour
  minLevel: 3
  plain: Fait d'exercer son métier à distance, souvent chez soi, grâce à un ordinateur.
  licence: Organisation dans laquelle un salarié accomplit hors des locaux, par des outils numériques, des tâches réalisables sur place. Volontaire en principe, elle peut être imposée en cas de circonstances exceptionnelles.
  articles: [trav L1222-9]
  related: [droit à la déconnexion]
- headword: jour férié
  domain: labour
  minLevel: 2
  plain: Date de fête fixée par la loi, comme le 14 Juillet, où beaucoup de gens ne travaillent pas.
  licence: Fête légale, civile ou religieuse, énumérée par le Code du travail. Hormis le régime propre au 1er Mai, son chômage dépend pour les adultes des accords collectifs ou de l'employeur.
  articles: [trav L3133-1]
  related: [jour ouvrable]
- headword: jour ouvrable
  domain: labour
  minLevel: 4
  plain: Journée où la loi permet normalement de travailler, du lundi au samedi, même si l'entreprise est fermée.
  licence: Journée pouvant légalement être travaillée, qu'elle le soit ou non dans l'entreprise. En sont exclus le repos hebdomadaire et les fêtes légales habituellement chômées.
  related: [jour ouvré, jour férié]
- headword: préavis
  domain: labour
  minLevel: 3
  plain: Délai à respecter entre l'annonce de la fin d'un contrat et sa fin réelle.
  licence: Période séparant la notification d'une rupture de sa prise d'effet, pendant laquelle le contrat continue de s'exécuter. Le salarié licencié pour faute grave en est privé.
  synonyms: [délai-congé]
  related: [indemnité compensatrice de préavis]
- headword: repos hebdomadaire
  domain: labour
  minLevel: 3
  plain: Pause d'au moins une journée entière à laquelle un salarié a droit chaque semaine.
  licence: Interruption du travail d'au moins vingt-quatre heures consécutives par semaine, auxquelles s'ajoutent les onze heures dues chaque jour. Elle interdit d'occuper un salarié plus de six jours par semaine.
  articles: [trav L3132-2]
  contrasts: [repos quotidien]
  related: [repos dominical]
- headword: repos dominical
  domain: labour
  minLevel: 4
  plain: Règle selon laquelle les salariés ne travaillent normalement pas le dimanche.
  licence: Principe fixant au dimanche la journée non travaillée de la semaine, posé en 1906. Il connaît des dérogations permanentes, géographiques ou accordées par le préfet ou le maire.
  articles: [trav L3132-3]
  related: [repos hebdomadaire]
- headword: abondement
  domain: labour
  minLevel: 5
  plain: Somme que l'employeur ajoute à celle que le salarié place lui-même sur son épargne d'entreprise.
  licence: Versement patronal plafonné complétant celui du salarié sur un plan d'épargne. Le mot désigne aussi un financement ajouté à un compte personnel de formation.
  related: [plan d'épargne d'entreprise]
- headword: droit du travail
  domain: labour
  minLevel: 3
  plain: Ensemble des règles qui organisent les relations entre les employeurs et leurs salariés.
  licence: Branche régissant les rapports individuels et collectifs nés de l'activité subordonnée dans le secteur privé. Elle combine normes étatiques, internationales et négociées.
  related: [contrat de travail, droit social]
- headword: repos quotidien
  domain: labour
  minLevel: 4
  plain: Coupure obligatoire entre la fin d'une journée de travail et le début de la suivante.
  licence: Intervalle minimal de onze heures consécutives garanti au salarié entre deux journées d'activité. Des dérogations sont possibles, notamment par accord collectif ou en cas d'urgence.
  articles: [trav L3131-1]
  contrasts: [repos hebdomadaire]
  related: [durée du travail]
- headword: travail de nuit
  domain: labour
  minLevel: 3
  plain: Activité exercée pendant les heures où l'on dort d'habitude, qui donne droit à des protections particulières.
  licence: Activité accomplie dans une plage d'au moins neuf heures incluant l'intervalle de minuit à 5 heures. Elle doit rester exceptionnelle et s'accompagne de contreparties et d'un suivi médical.
  related: [durée du travail]
- headword: travail à temps partiel
  domain: labour
  minLevel: 3
  plain: Emploi qui compte moins d'heures qu'un emploi normal, par exemple trois jours par semaine.
  licence: Emploi dont la durée est inférieure à la durée légale ou conventionnelle. Faute d'écrit précisant cette durée et sa répartition, il est présumé à temps complet.
  related: [heures complémentaires]
- headword: durée du travail
  domain: labour
  minLevel: 3
  plain: Nombre d'heures qu'un salarié consacre à son emploi par jour, par semaine ou par an.
  licence: Volume d'activité effective du salarié, que la loi encadre par un seuil de référence et des plafonds. Les trente-cinq heures hebdomadaires déclenchent les majorations, sans constituer un maximum.
  articles: [trav L3121-27]
  related: [temps de travail effectif, heures supplémentaires]
- headword: heures complémentaires
  domain: labour
  minLevel: 5
  plain: Travail fourni par un salarié à temps partiel en plus de ce que prévoit son contrat.
  licence: Travail accompli par un salarié à temps partiel au-delà de sa durée contractuelle. Plafonné et majoré, il ne peut lui faire atteindre la durée légale.
  contrasts: [heures supplémentaires]
  related: [travail à temps partiel]
- headword: réduction du temps de travail
  domain: labour
  minLevel: 4
  acronym: RTT
  plain: Dispositif né du passage aux trente-cinq heures, qui donne des jours libres à ceux dont la semaine reste plus longue.
  licence: Dispositif conventionnel issu des lois Aubry de 1998 et 2000, attribuant des journées de repos pour ramener l'horaire moyen à la durée légale.
  related: [durée du travail, repos compensateur]
- headword: salaire brut
  domain: labour
  minLevel: 3
  plain: Montant de la paie avant que les cotisations du travailleur en soient retirées.
  licence: Rémunération due au travailleur avant déduction des cotisations et contributions sociales à sa charge. Elle ne comprend pas les cotisations patronales.
  contrasts: [salaire net]
  related: [salaire]
- headword: compte épargne-temps
  domain: labour
  minLevel: 5
  acronym: CET
  plain: Réserve où un salarié met de côté des jours de repos pour les prendre ou se les faire payer plus tard.
  licence: Dispositif créé par accord collectif, permettant d'accumuler des droits à congé ou à rémunération en échange de repos non pris ou de sommes affectées.
  related: [congés payés]
- headword: droit à la déconnexion
  domain: labour
  minLevel: 4
  plain: Possibilité de ne pas répondre aux messages professionnels en dehors de ses horaires.
  licence: Faculté pour le salarié de ne pas être joignable par les outils numériques hors de son temps de travail. Depuis la loi du 8 août 2016, ses modalités relèvent d'un accord ou d'une charte.
  related: [télétravail, forfait jours]
- headword: salaire net
  domain: labour
  minLevel: 3
  plain: Montant de la paie qui reste une fois les cotisations retirées.
  licence: Rémunération restant au travailleur après déduction des cotisations et contributions sociales à sa charge. L'impôt sur le revenu en est ensuite retenu à la source.
  contrasts: [salaire brut]
  related: [salaire]
- headword: congé de maternité
  domain: labour
  minLevel: 3
  plain: Période où une femme cesse de travailler avant et après la naissance de son bébé.
  licence: Suspension indemnisée du contrat de la salariée autour de l'accouchement, de seize semaines dans le cas général. Aucun licenciement ne peut lui être notifié ni prendre effet pendant cette période.
  articles: [trav L1225-17]
  contrasts: [congé parental d'éducation]
  related: [congé de paternité]
- headword: congé de paternité
  domain: labour
  minLevel: 3
  plain: Jours d'absence accordés au père ou au second parent après la naissance d'un enfant.
  licence: Suspension indemnisée du contrat ouverte, après une naissance, au père et à la personne vivant en couple avec la mère. Depuis 2021, elle dure vingt-cinq jours pour une naissance simple.
  articles: [trav L1225-35]
  related: [congé de maternité]
- headword: congé parental d'éducation
  domain: labour
  minLevel: 4
  plain: Longue pause sans salaire qu'un père ou une mère peut prendre pour élever son jeune enfant.
  licence: Suspension non rémunérée du contrat pour élever un enfant, en principe jusqu'à ses trois ans au plus. L'employeur ne peut la refuser au salarié ayant un an d'ancienneté.
  articles: [trav L1225-47]
  contrasts: [congé de maternité]
  related: [suspension d'un contrat de travail]
- headword: avantage en nature
  domain: labour
  minLevel: 4
  plain: Bien ou service, comme un logement ou une voiture, fourni par l'employeur pour un usage personnel.
  licence: Élément de rémunération consistant à fournir gratuitement ou à prix réduit un bien ou un service à usage privé. Sa valeur est soumise aux cotisations et à l'impôt.
  contrasts: [frais professionnels]
  related: [salaire]
- headword: congé sabbatique
  domain: labour
  minLevel: 4
  plain: Absence de plusieurs mois, sans salaire, pour un projet personnel, avec la garantie de retrouver un poste.
  licence: Suspension non rémunérée du contrat pour convenance personnelle, sous conditions d'ancienneté. À défaut d'accord collectif, elle dure de six à onze mois.
  related: [suspension d'un contrat de travail]
- headword: titre-restaurant
  domain: labour
  minLevel: 4
  plain: Ticket ou carte financé en partie par l'employeur pour payer ses repas.
  licence: Moyen de paiement spécial, cofinancé par l'employeur et le salarié, destiné à l'achat de repas. La part patronale est exonérée de cotisations dans certaines limites.
  related: [avantage en nature]
- headword: arrêt de travail
  domain: labour
  minLevel: 3
  plain: Décision d'un médecin qui dispense une personne malade ou blessée d'aller à son emploi.
  licence: Prescription médicale constatant l'incapacité temporaire d'exercer son activité. Elle suspend le contrat du salarié et peut ouvrir droit à des indemnités journalières.
  contrasts: [inaptitude]
  related: [indemnités journalières, suspension d'un contrat de travail]
- headword: prime
  domain: labour
  minLevel: 3
  plain: Somme versée en plus de la paie de base, par exemple pour l'ancienneté ou de bons résultats.
  licence: Complément de salaire lié à la personne, aux résultats ou aux conditions de travail. Il est obligatoire s'il résulte du contrat, d'un accord, d'un usage ou d'un engagement unilatéral.
  otherSenses: [{ domain: contract, text: "Somme que le souscripteur paie à l'assureur en contrepartie de la couverture du risque." }]
  related: [salaire, intéressement]
- headword: promesse d'embauche
  domain: labour
  minLevel: 4
  plain: Engagement d'un employeur de recruter une personne à un poste et à une date précis.
  licence: Engagement de recruter un candidat, précisant l'emploi, la rémunération et la date d'entrée. Depuis 2017, la jurisprudence distingue la simple offre de la promesse unilatérale, dont la révocation n'empêche pas le contrat de se former.
  related: [contrat de travail, promesse unilatérale]
- headword: déclaration préalable à l'embauche
  domain: labour
  minLevel: 5
  acronym: DPAE
  plain: Formalité par laquelle un employeur signale un nouveau salarié aux organismes sociaux avant son premier jour.
  licence: Formalité adressée à l'Urssaf ou à la MSA dans les huit jours précédant l'entrée en fonction d'un salarié. Son omission intentionnelle caractérise le travail dissimulé.
  articles: [trav L1221-10]
  related: [travail dissimulé]
- headword: contrat de professionnalisation
  domain: labour
  minLevel: 5
  plain: Emploi en alternance qui permet à un jeune ou à un chômeur d'obtenir une qualification, au titre de la formation continue.
  licence: Engagement salarié en alternance relevant de la formation continue, destiné à l'insertion des jeunes et des demandeurs d'emploi par l'acquisition d'une qualification reconnue.
  related: [contrat d'apprentissage]
- headword: intéressement
  domain: labour
  minLevel: 5
  plain: Somme qu'une entreprise choisit de promettre à tout son personnel si certains objectifs sont atteints.
  licence: Dispositif facultatif d'épargne salariale associant collectivement le personnel aux résultats ou aux performances, selon une formule librement convenue. Aléatoire, il ne peut remplacer un élément de salaire.
  related: [participation aux résultats, plan d'épargne d'entreprise]
- headword: contrat saisonnier
  domain: labour
  minLevel: 4
  plain: Emploi temporaire pour des tâches qui reviennent chaque année à la même époque, comme les vendanges.
  licence: Engagement à durée déterminée pour des tâches se répétant chaque année selon les cycles naturels ou les modes de vie collectifs. Il n'ouvre en principe pas droit à l'indemnité de précarité.
  related: [contrat à durée déterminée]
- headword: contrat de mission
  domain: labour
  minLevel: 5
  plain: Accord signé entre un intérimaire et son agence chaque fois qu'il est envoyé chez un client.
  licence: Engagement écrit liant l'intérimaire à l'entreprise de travail temporaire pour une tâche précise chez un utilisateur. Il se double d'une convention de mise à disposition entre les deux entreprises.
  related: [travail temporaire]
- headword: forfait jours
  domain: labour
  minLevel: 5
  plain: Façon de compter l'activité d'un salarié autonome en journées sur l'année plutôt qu'en heures.
  licence: Convention décomptant en journées annuelles le travail d'un salarié autonome, sans référence horaire. Elle exige un accord collectif, le consentement écrit de l'intéressé et un suivi de sa charge de travail.
  variants: [forfait en jours]
  related: [durée du travail]
- headword: portage salarial
  domain: labour
  minLevel: 6
  plain: Formule où un professionnel trouve lui-même ses clients tout en étant employé par une société qui les facture.
  licence: Relation triangulaire dans laquelle un professionnel autonome prospecte ses clients et négocie ses prix, tout en étant lié par un contrat de travail à l'entreprise qui facture ses prestations.
  contrasts: [travail temporaire]
  related: [travailleur indépendant]
- headword: prêt de main-d'œuvre
  domain: labour
  minLevel: 5
  plain: Fait pour une entreprise d'envoyer ses salariés travailler quelque temps sous les ordres d'une autre.
  licence: Mise à disposition de salariés auprès d'une autre entreprise, avec maintien du contrat initial. Lucrative et constituant l'objet exclusif de l'opération, elle est interdite hors des cas légaux.
  articles: [trav L8241-1]
  related: [marchandage, travail temporaire]
- headword: jour ouvré
  domain: labour
  minLevel: 4
  plain: Journée où l'on travaille réellement dans une entreprise, le plus souvent du lundi au vendredi.
  licence: Journée effectivement travaillée dans l'entreprise, soit généralement cinq par semaine. Les congés peuvent être décomptés ainsi si le salarié n'y perd rien.
  related: [jour ouvrable]
- headword: coemploi
  domain: labour
  minLevel: 6
  plain: Situation où une seconde société, souvent la maison mère, est elle aussi tenue pour le patron d'un salarié.
  licence: Reconnaissance d'un second débiteur des obligations patronales envers un même salarié. Hors subordination, elle suppose depuis 2020 une immixtion permanente dans la gestion de la filiale, la privant de toute autonomie.
  related: [employeur, groupe de sociétés]
- headword: requalification
  domain: labour
  minLevel: 5
  plain: Décision d'un juge qui rend à un contrat sa vraie nature, par exemple en transformant un CDD en CDI.
  licence: Opération par laquelle le juge substitue à la dénomination choisie par les parties celle qu'imposent les faits ou la loi. Elle sanctionne notamment le recours irrégulier aux contrats précaires.
  related: [qualification, contrat à durée indéterminée]
- headword: repos compensateur
  domain: labour
  minLevel: 5
  plain: Temps libre payé, accordé en échange d'heures faites en plus ou d'horaires pénibles.
  licence: Temps non travaillé et rémunéré, attribué en contrepartie d'heures supplémentaires ou de sujétions telles que le travail de nuit. Il peut remplacer le paiement majoré de ces heures.
  related: [heures supplémentaires, réduction du temps de travail]
- headword: indemnité de fin de contrat
  domain: labour
  minLevel: 5
  plain: Somme versée au terme d'un CDD pour compenser l'instabilité de cet emploi.
  licence: Complément de salaire dû au terme d'un CDD non suivi d'un CDI, en principe égal à 10 % de la rémunération brute totale. Les emplois saisonniers en sont notamment exclus.
  articles: [trav L1243-8]
  synonyms: [prime de précarité]
  contrasts: [indemnité de licenciement]
  related: [contrat à durée déterminée]
- headword: clause de mobilité
  domain: labour
  minLevel: 5
  plain: Passage du contrat par lequel un salarié accepte d'avance d'être muté ailleurs.
  licence: Stipulation autorisant l'employeur à changer le lieu de travail au-delà du secteur géographique initial. Elle doit délimiter précisément sa zone d'application et être mise en œuvre de bonne foi.
  related: [changement des conditions de travail]
- headword: travail temporaire
  domain: labour
  minLevel: 4
  plain: Système où une agence embauche une personne pour l'envoyer quelque temps chez une entreprise cliente.
  licence: Opération triangulaire par laquelle une entreprise spécialisée recrute et paie un salarié pour le mettre provisoirement à la disposition d'un utilisateur. Elle ne peut pourvoir durablement un emploi permanent.
  articles: [trav L1251-1]
  related: [contrat de mission, prêt de main-d'œuvre, intérim]
- headword: clause de dédit-formation
  domain: labour
  minLevel: 6
  plain: Engagement de rembourser des cours payés par son employeur si l'on démissionne trop tôt.
  licence: Stipulation obligeant le salarié qui démissionne avant un délai à rembourser un enseignement financé par l'employeur. Elle suppose des frais réels excédant les obligations légales et doit préserver la liberté de partir.
  related: [démission]
- headword: clause de conscience
  domain: labour
  minLevel: 5
  plain: Droit d'un journaliste de partir avec des indemnités quand son journal change profondément d'orientation.
  licence: Faculté légale du journaliste de rompre son contrat avec indemnité lorsqu'un changement notable d'orientation de la publication porte atteinte à ses intérêts moraux.
  otherSenses: [{ domain: civil, text: "Faculté pour un professionnel de santé de refuser un acte contraire à ses convictions, en informant et en orientant le patient." }]
  articles: [trav L7112-5]
  related: [démission]
- headword: congé de reclassement
  domain: labour
  minLevel: 6
  plain: Période payée de formation et de recherche d'emploi qu'une grande entreprise propose à ceux qu'elle licencie pour raison économique.
  licence: Dispositif d'accompagnement financé par l'employeur, obligatoirement proposé en cas de licenciement économique dans les entreprises ou groupes d'au moins mille salariés. Il commence pendant le préavis.
  contrasts: [contrat de sécurisation professionnelle]
  related: [reclassement]
- headword: obligation de loyauté
  domain: labour
  minLevel: 5
  plain: Devoir de ne pas nuire à son employeur, par exemple en lui faisant concurrence pendant qu'on travaille pour lui.
  licence: Devoir tiré de la bonne foi, qui interdit au salarié, même sans clause, concurrence et dénigrement pendant le contrat. Il subsiste durant les périodes de suspension.
  articles: [trav L1222-1]
  contrasts: [clause de non-concurrence]
  related: [bonne foi, devoir de loyauté]
- headword: travail dissimulé
  domain: labour
  minLevel: 4
  plain: Fait de cacher volontairement une activité ou un emploi pour échapper aux cotisations et aux impôts.
  licence: Délit consistant à se soustraire intentionnellement à la déclaration d'une activité, d'un salarié ou d'heures accomplies. En cas de rupture, le salarié a droit à une indemnité de six mois de salaire.
  articles: [trav L8221-3, trav L8221-5]
  synonyms: [travail au noir]
  related: [déclaration préalable à l'embauche, activité occulte]
- headword: pouvoir de direction
  domain: labour
  minLevel: 5
  plain: Droit du patron d'organiser l'entreprise, de donner des consignes et de contrôler le travail.
  licence: Prérogative de l'employeur lui permettant de gérer l'entreprise, de répartir les tâches et d'en surveiller l'exécution. Elle est bornée par le contrat et par les libertés des salariés.
  related: [pouvoir disciplinaire, lien de subordination]
- headword: pouvoir disciplinaire
  domain: labour
  minLevel: 5
  plain: Droit d'un employeur de punir les fautes commises au travail.
  licence: Prérogative permettant à l'employeur de sanctionner les manquements du salarié, sous le contrôle du juge. Les poursuites doivent en principe être engagées dans les deux mois de la connaissance des faits.
  related: [sanction disciplinaire, pouvoir de direction]
- headword: marchandage
  domain: labour
  minLevel: 6
  plain: Commerce interdit qui consiste à fournir des travailleurs à une entreprise en les privant de leurs droits.
  licence: Délit consistant à fournir de la main-d'œuvre dans un but lucratif, lorsque l'opération lèse les salariés ou fait échec à la loi ou à un accord collectif.
  articles: [trav L8231-1]
  related: [prêt de main-d'œuvre]
- headword: sanction disciplinaire
  domain: labour
  minLevel: 3
  plain: Toute punition décidée par un employeur contre un salarié qui a commis une faute.
  licence: Mesure, autre qu'une observation verbale, prise par l'employeur en raison d'un fait jugé fautif et pouvant affecter la présence, la fonction, la carrière ou la rémunération. Les amendes sont interdites.
  otherSenses: [{ domain: administrative, text: "Punition infligée à un agent public ou au membre d'une profession réglementée pour manquement à ses devoirs." }]
  articles: [trav L1331-1]
  related: [avertissement, mise à pied disciplinaire, rétrogradation]
- headword: modification du contrat de travail
  domain: labour
  minLevel: 5
  plain: Changement d'un point essentiel de l'emploi, comme le salaire, impossible sans l'accord du salarié.
  licence: Atteinte à un élément convenu, tel que rémunération, qualification ou durée d'activité, qui exige l'accord exprès du salarié. Son refus n'est pas fautif.
  contrasts: [changement des conditions de travail]
  related: [avenant]
- headword: changement des conditions de travail
  domain: labour
  minLevel: 5
  plain: Aménagement que l'employeur peut imposer seul, comme un nouveau bureau dans la même ville.
  licence: Aménagement des modalités d'exécution de l'emploi relevant du pouvoir de direction, qui s'impose au salarié non protégé. Le refuser constitue en principe une faute.
  contrasts: [modification du contrat de travail]
  related: [pouvoir de direction]
- headword: travailleur indépendant
  domain: labour
  minLevel: 3
  plain: Personne qui exerce son métier à son compte, sans patron.
  licence: Personne exerçant une activité professionnelle pour son propre compte, sans subordination juridique. Son immatriculation fait présumer l'absence de salariat, sauf preuve contraire.
  contrasts: [salarié]
  related: [entrepreneur individuel]
- headword: transfert d'entreprise
  domain: labour
  minLevel: 5
  plain: Passage d'une activité à un nouveau patron, qui doit reprendre les salariés avec leurs contrats.
  licence: Reprise par un nouvel exploitant d'une entité économique autonome conservant son identité. Les contrats de travail en cours se poursuivent de plein droit avec lui.
  articles: [trav L1224-1]
  related: [employeur]
- headword: usage d'entreprise
  domain: labour
  minLevel: 5
  plain: Avantage accordé si régulièrement au personnel qu'il devient obligatoire, même sans écrit.
  licence: Pratique patronale générale, constante et fixe, créant un avantage obligatoire pour les salariés. Sa dénonciation suppose d'informer les représentants du personnel et chaque bénéficiaire, avec un délai suffisant.
  related: [usage, coutume]
- headword: VRP
  domain: labour
  minLevel: 5
  plain: Salarié qui se déplace dans un secteur pour chercher des clients et prendre des commandes.
  licence: Démarcheur professionnel prospectant une clientèle pour un ou plusieurs employeurs, sans opérations personnelles, et auquel la loi confère un statut salarié. Il peut prétendre à une indemnité de clientèle.
  variants: [voyageur représentant placier]
  contrasts: [agent commercial]
  related: [salarié]
- headword: stage
  domain: labour
  minLevel: 3
  plain: Période passée dans une entreprise pendant ses études pour découvrir un métier, sans être embauché.
  licence: Mise en situation professionnelle temporaire intégrée à un cursus et régie par une convention tripartite, sans contrat de travail. Une gratification est en principe due au-delà de deux mois.
  contrasts: [contrat d'apprentissage]
  related: [contrat de travail]
- headword: entretien préalable
  domain: labour
  minLevel: 4
  plain: Rendez-vous où l'employeur explique pourquoi il envisage un renvoi et écoute le salarié avant de décider.
  licence: Rencontre obligatoire avant un licenciement ou une sanction importante, où l'employeur expose ses motifs et recueille les explications du salarié. Celui-ci peut se faire assister.
  articles: [trav L1232-2]
  related: [licenciement, conseiller du salarié]
- headword: lettre de licenciement
  domain: labour
  minLevel: 4
  plain: Courrier par lequel un employeur annonce à un salarié son renvoi et en donne les raisons.
  licence: Écrit notifiant la rupture décidée par l'employeur et énonçant ses motifs. Éventuellement précisé après son envoi, il fixe les limites du litige.
  articles: [trav L1232-6]
  related: [licenciement]
- headword: conseiller du salarié
  domain: labour
  minLevel: 5
  plain: Bénévole extérieur qui accompagne une personne au rendez-vous précédant son renvoi, quand l'entreprise n'a pas d'élus.
  licence: Personne inscrite sur une liste préfectorale, habilitée à assister un travailleur lors de l'entretien préalable au licenciement dans les entreprises dépourvues de représentants du personnel.
  contrasts: [défenseur syndical]
  related: [entretien préalable]
- headword: insuffisance professionnelle
  domain: labour
  minLevel: 5
  plain: Fait de ne pas réussir à faire correctement son travail, sans mauvaise volonté ni raison médicale.
  licence: Incapacité objective et non fautive à tenir son emploi de façon satisfaisante, par manque de compétence. Elle peut justifier un licenciement, mais non une sanction disciplinaire.
  contrasts: [inaptitude, faute grave]
  related: [licenciement pour motif personnel]
- headword: inaptitude
  domain: labour
  minLevel: 4
  plain: Constat par le médecin du travail que la santé d'un salarié ne lui permet plus de tenir son poste.
  licence: Incompatibilité entre l'état de santé du salarié et son poste, déclarée par le médecin du travail. Faute de reclassement ou de licenciement dans le mois, le paiement du salaire reprend.
  contrasts: [invalidité, insuffisance professionnelle]
  related: [reclassement]
- headword: abandon de poste
  domain: labour
  minLevel: 4
  plain: Fait de quitter son travail ou de ne plus y venir, sans autorisation ni raison valable.
  licence: Absence volontaire et injustifiée du salarié qui cesse de travailler. Depuis 2023, elle fait présumer sa démission s'il ne revient pas après une mise en demeure.
  articles: [trav L1237-1-1]
  related: [démission]
- headword: indemnité de licenciement
  domain: labour
  minLevel: 4
  plain: Somme calculée selon l'ancienneté et versée au salarié renvoyé, même quand le renvoi est justifié.
  licence: Somme proportionnée au salaire et à l'ancienneté, due lorsque l'employeur rompt un CDI, sauf faute grave ou lourde. Le minimum légal suppose huit mois d'ancienneté ininterrompue.
  articles: [trav L1234-9]
  contrasts: [indemnité compensatrice de préavis]
  related: [licenciement]
- headword: indemnité compensatrice de préavis
  domain: labour
  minLevel: 5
  plain: Paie des dernières semaines de contrat, due au salarié que l'employeur dispense de venir travailler avant son départ.
  licence: Somme égale aux salaires du délai-congé, due lorsque son inexécution est imputable à l'employeur. De nature salariale, elle est exclue en cas de faute grave.
  articles: [trav L1234-5]
  contrasts: [indemnité de licenciement]
  related: [préavis]
- headword: avertissement
  domain: labour
  minLevel: 3
  plain: Reproche écrit adressé à un salarié, qui constitue la punition la plus légère.
  licence: Sanction mineure consistant en un reproche écrit, sans incidence immédiate sur l'emploi ou le salaire. Elle n'exige en principe pas d'entretien préalable et interdit de punir à nouveau les mêmes faits.
  related: [sanction disciplinaire, blâme]
- headword: barème Macron
  domain: labour
  minLevel: 5
  plain: Tableau fixant le minimum et le maximum qu'un juge peut accorder à un salarié renvoyé sans raison valable.
  licence: Grille de planchers et de plafonds encadrant depuis 2017, selon l'ancienneté, l'indemnité pour licenciement injustifié. Validée par la Cour de cassation en 2022, elle ne s'applique pas aux licenciements nuls.
  articles: [trav L1235-3]
  related: [cause réelle et sérieuse, nullité du licenciement]
- headword: réintégration
  domain: labour
  minLevel: 5
  plain: Retour d'un salarié dans son emploi après l'annulation de son renvoi.
  licence: Rétablissement du salarié évincé dans son emploi ou un emploi équivalent. De droit en cas de licenciement nul, sauf impossibilité, il suppose l'accord des deux parties si la rupture est seulement injustifiée.
  otherSenses: [{ domain: international, text: "Recouvrement, pour l'avenir, de la nationalité française par une personne qui l'avait perdue." }]
  related: [nullité du licenciement]
- headword: plan de sauvegarde de l'emploi
  domain: labour
  minLevel: 5
  acronym: PSE
  plain: Mesures qu'une entreprise doit prévoir pour limiter une vague de licenciements et aider ceux qui partent.
  licence: Ensemble de mesures de reclassement exigé des entreprises d'au moins cinquante salariés projetant au moins dix licenciements économiques en trente jours. L'administration le valide ou l'homologue.
  articles: [trav L1233-61]
  synonyms: [plan social]
  related: [licenciement pour motif économique]
- headword: mise à pied conservatoire
  domain: labour
  minLevel: 5
  plain: Éloignement immédiat d'un salarié soupçonné d'une faute grave, en attendant que l'employeur décide.
  licence: Mesure d'attente écartant le salarié pendant une procédure disciplinaire, sans constituer une sanction. Le salaire reste dû si le licenciement prononcé ne repose pas sur une faute grave ou lourde.
  contrasts: [mise à pied disciplinaire]
  related: [faute grave]
- headword: ordre des licenciements
  domain: labour
  minLevel: 6
  plain: Classement qui détermine quels salariés partiront quand des postes sont supprimés.
  licence: Désignation des salariés touchés par une suppression d'emplois selon des critères tels que charges de famille, ancienneté, difficultés de réinsertion et qualités professionnelles. Sa violation ouvre droit à réparation sans rendre la rupture injustifiée.
  articles: [trav L1233-5]
  related: [licenciement pour motif économique]
- headword: priorité de réembauche
  domain: labour
  minLevel: 5
  plain: Droit d'un salarié renvoyé pour raison économique de se voir proposer en premier les postes qui se libèrent ensuite.
  licence: Droit du salarié licencié pour motif économique d'être préféré, pendant un an et s'il le demande, pour tout emploi devenu disponible et compatible avec sa qualification.
  articles: [trav L1233-45]
  related: [licenciement pour motif économique]
- headword: mise à pied disciplinaire
  domain: labour
  minLevel: 5
  plain: Punition qui prive un salarié de travail et de paie pendant quelques jours.
  licence: Sanction suspendant le contrat et la rémunération pour un temps déterminé. Dans les entreprises tenues d'avoir un règlement intérieur, celui-ci doit en fixer la durée maximale.
  contrasts: [mise à pied conservatoire]
  related: [sanction disciplinaire]
- headword: contrat de sécurisation professionnelle
  domain: labour
  minLevel: 6
  acronym: CSP
  plain: Suivi renforcé par France Travail, avec une meilleure allocation, proposé lors d'un licenciement économique dans une entreprise petite ou moyenne.
  licence: Parcours de retour à l'emploi proposé avant un licenciement économique dans les entreprises de moins de mille salariés, ou en redressement ou liquidation. L'adhésion rompt la relation de travail sans préavis.
  contrasts: [congé de reclassement]
  related: [licenciement pour motif économique]
- headword: rupture conventionnelle collective
  domain: labour
  minLevel: 6
  acronym: RCC
  plain: Accord d'entreprise organisant des départs uniquement volontaires, sans avoir à prouver des difficultés économiques.
  licence: Dispositif de suppression d'emplois par départs volontaires, fixé par un accord excluant tout licenciement et validé par l'administration. Créé en 2017, il ne requiert aucun motif économique.
  related: [rupture conventionnelle, plan de sauvegarde de l'emploi]
- headword: résiliation judiciaire
  domain: labour
  minLevel: 5
  plain: Fin du contrat demandée au juge par un salarié qui reproche des fautes à son employeur, tout en restant en poste.
  licence: Rupture prononcée par le juge, à la demande du salarié, pour manquements suffisamment graves de l'employeur. Elle vaut licenciement injustifié ou nul ; si la demande est rejetée, le contrat continue.
  contrasts: [prise d'acte de la rupture]
  related: [résiliation, résolution judiciaire]
- headword: rétrogradation
  domain: labour
  minLevel: 4
  plain: Punition qui fait descendre un salarié à un poste moins élevé.
  licence: Sanction abaissant la qualification ou les responsabilités du salarié. Modifiant le contrat, elle exige son accord ; en cas de refus, l'employeur peut prononcer une autre sanction.
  related: [sanction disciplinaire, modification du contrat de travail]
- headword: mise à la retraite
  domain: labour
  minLevel: 5
  plain: Décision d'un employeur de mettre fin au contrat d'un salarié parce qu'il a atteint un âge avancé.
  licence: Rupture à l'initiative de l'employeur du contrat d'un salarié ayant atteint l'âge du taux plein automatique. Avant soixante-dix ans, elle suppose l'accord de l'intéressé.
  articles: [trav L1237-5]
  related: [retraite]
- headword: reçu pour solde de tout compte
  domain: labour
  minLevel: 5
  plain: Document qui dresse la liste des sommes versées à un salarié lors de son départ.
  licence: Inventaire des sommes payées lors de la rupture du contrat de travail. Signé et non dénoncé dans les six mois, il libère l'employeur pour les seules sommes mentionnées.
  articles: [trav L1234-20]
  contrasts: [certificat de travail]
  related: [quittance]
- headword: reclassement
  domain: labour
  minLevel: 5
  plain: Recherche d'un autre poste pour un salarié qui ne peut pas garder le sien, afin d'éviter son renvoi.
  licence: Affectation à un autre emploi disponible, que l'employeur doit en principe rechercher avant un licenciement économique ou pour inaptitude. La recherche s'étend aux entreprises du groupe situées en France.
  related: [inaptitude, licenciement pour motif économique]
- headword: certificat de travail
  domain: labour
  minLevel: 4
  plain: Document remis à la fin d'un emploi, qui indique les postes occupés et leurs dates.
  licence: Attestation due par l'employeur à l'expiration de tout contrat, mentionnant les dates d'entrée et de sortie et les emplois tenus, quelle que soit la cause de la rupture.
  articles: [trav L1234-19]
  contrasts: [reçu pour solde de tout compte]
  related: [contrat de travail]
- headword: activité partielle
  domain: labour
  minLevel: 4
  plain: Dispositif qui indemnise, avec l'aide de l'État, les salariés dont l'entreprise ralentit ou ferme provisoirement.
  licence: Dispositif autorisant une réduction d'horaire ou une fermeture temporaire, les heures chômées étant indemnisées par l'employeur grâce à une allocation publique. Le contrat est suspendu, non rompu.
  articles: [trav L5122-1]
  synonyms: [chômage partiel, chômage technique]
  related: [suspension d'un contrat de travail]
- headword: nullité du licenciement
  domain: labour
  minLevel: 5
  plain: Effacement par le juge d'un renvoi interdit, par exemple décidé à cause d'une grossesse ou d'une religion.
  licence: Anéantissement de la rupture prononcée en violation d'une liberté fondamentale ou d'une interdiction légale. Le salarié obtient sa réintégration ou une indemnité non plafonnée d'au moins six mois de salaire.
  articles: [trav L1235-3-1]
  related: [réintégration, barème Macron]
- headword: suspension d'un contrat de travail
  domain: labour
  minLevel: 5
  plain: Toute situation où un salarié cesse provisoirement son activité sans perdre son emploi.
  licence: Interruption temporaire des obligations principales de l'employeur et du salarié, sans rupture de leur lien. Maladie, maternité et grève en sont des causes ; le devoir de loyauté subsiste.
  variants: [suspension du contrat de travail]
  related: [arrêt de travail, congé sabbatique]
- headword: frais professionnels
  domain: labour
  minLevel: 4
  plain: Dépenses faites par un salarié pour son travail, comme un billet de train, que l'employeur doit rembourser.
  licence: Dépenses exposées par le salarié pour les besoins de son activité et dans l'intérêt de l'employeur. Leur remboursement n'est pas un salaire et échappe aux cotisations.
  contrasts: [avantage en nature]
  related: [salaire]
- headword: registre unique du personnel
  domain: labour
  minLevel: 5
  plain: Liste obligatoire de tous les salariés d'un établissement, dans l'ordre de leur arrivée.
  licence: Document tenu dans chaque établissement, où les salariés sont inscrits de façon indélébile par ordre d'embauche. Le CSE et les agents de contrôle peuvent le consulter.
  articles: [trav L1221-13]
  related: [déclaration préalable à l'embauche]
